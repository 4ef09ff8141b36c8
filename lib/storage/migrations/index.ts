import { BANK_TABLES } from './version1/bank';
import { DOCUMENT_TABLES } from './version1/documents';
import { EQUATION_TABLES } from './version1/equations';
import { FIGURE_TABLES } from './version1/figures';
import { PAPER_TABLES } from './version1/papers';
import { PLANNER_TABLES } from './version1/planner';
import { SETTING_TABLES } from './version1/settings';
import { SYLLABUS_TABLES } from './version1/syllabus';
import { TOOL_TABLES } from './version1/tools';

const VERSION_1 = [
  SETTING_TABLES,
  PAPER_TABLES,
  DOCUMENT_TABLES,
  EQUATION_TABLES,
  FIGURE_TABLES,
  SYLLABUS_TABLES,
  PLANNER_TABLES,
  BANK_TABLES,
  TOOL_TABLES,
].join('\n');

/**
 * Adds JSON values that version 1 cannot read: the `ellipse` figure object and optional rich-text
 * attributes. Stored rows stay valid; the higher version makes an older release refuse the data.
 */
const VERSION_2 = '-- No table changes.';

/** The script at index N upgrades `user_version` N to N + 1. Released scripts never change. */
export const MIGRATIONS: readonly string[] = [VERSION_1, VERSION_2];
