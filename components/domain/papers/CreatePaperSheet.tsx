import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { TEMPLATE_NAMES, type TemplateName } from '@/lib/paper/templates';

const TEMPLATE_ICONS: Record<TemplateName, IconName> = {
  blank: 'document-outline',
  classTest: 'clipboard-outline',
  worksheet: 'create-outline',
  boardPattern: 'school-outline',
  mcqTest: 'list-circle-outline',
};

export interface CreatePaperSheetProps {
  onCreate: (templateName: TemplateName) => void;
  onImport: () => void;
  onClose: () => void;
}

/** The ways to start a new paper. */
export function CreatePaperSheet({
  onCreate,
  onImport,
  onClose,
}: CreatePaperSheetProps): ReactNode {
  const { t } = useTranslation(['papers', 'questionImport']);
  const importItem: MenuItem = {
    label: t('questionImport:fromSource'),
    description: t('questionImport:fromSourceHint'),
    icon: 'flash-outline',
    onPress: onImport,
  };
  const templateItems: MenuItem[] = TEMPLATE_NAMES.map((name) => ({
    label: t(`templates.${name}.name`),
    description: t(`templates.${name}.description`),
    icon: TEMPLATE_ICONS[name],
    onPress: () => onCreate(name),
  }));

  return (
    <MenuSheet
      title={t('list.newPaper')}
      items={[importItem, ...templateItems]}
      onClose={onClose}
    />
  );
}
