import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { StepperRow } from '@/components/ui/StepperRow';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { TextField } from '@/components/ui/TextField';
import { createRange } from '@/lib/common/createRange';
import { chooseOmrGrid, listOmrGrids } from '@/lib/omr/omrGrid';
import { MAX_OMR_TITLE_LENGTH, OMR_RANGES, type OmrTemplate } from '@/lib/omr/omrTemplate';
import { PAGE_SIZES } from '@/lib/page/pageSetup';
import { OPTION_LABEL_STYLES } from '@/lib/paper/paper';
import { formatVariantLetter } from '@/lib/paper/variants';
import { formatListNumber } from '@/lib/richText/listLabels';

export type OmrCountName = 'questionCount' | 'optionCount' | 'idDigitCount';

export interface OmrFormProps {
  template: OmrTemplate;
  onChange: (fields: Partial<OmrTemplate>) => void;
  onValidityChange: (name: OmrCountName, isValid: boolean) => void;
}

/** The settings of a sheet. */
export function OmrForm({ template, onChange, onValidityChange }: OmrFormProps): ReactNode {
  const { t } = useTranslation('tools');

  function renderStepper(name: OmrCountName): ReactNode {
    return (
      <StepperRow
        {...OMR_RANGES[name]}
        isInteger
        label={t(`omr.fields.${name}`)}
        value={template[name]}
        onChange={(count) => onChange({ [name]: count })}
        onValidityChange={(isValid) => onValidityChange(name, isValid)}
      />
    );
  }

  function describeVariantCount(count: number): string {
    return count === 1
      ? t('omr.fields.noVariants')
      : t('omr.fields.variantRange', { lastLetter: formatVariantLetter(count - 1) });
  }

  return (
    <FormScrollView>
      <SurfaceCard>
        <TextField
          label={t('omr.fields.title')}
          placeholder={t('omr.sheet.defaultTitle')}
          maxLength={MAX_OMR_TITLE_LENGTH}
          returnKeyType="done"
          value={template.title}
          onChangeText={(title) => onChange({ title })}
        />
        {template.questionLabels.length === 0 ? (
          renderStepper('questionCount')
        ) : (
          <NoticeBanner
            tone="tools"
            icon="newspaper-outline"
            message={t('omr.paperNumbers', { count: template.questionCount })}
            action={{ label: t('omr.renumber'), onPress: () => onChange({ questionLabels: [] }) }}
          />
        )}
        {renderStepper('optionCount')}
        {renderStepper('idDigitCount')}
        <ChipGroup
          label={t('omr.fields.columnCount')}
          choices={listOmrGrids(template).map(({ columnCount }) => ({
            value: columnCount,
            label: String(columnCount),
          }))}
          value={chooseOmrGrid(template).columnCount}
          onChange={(columnCount) => onChange({ columnCount })}
        />
      </SurfaceCard>
      <SurfaceCard>
        <ChipGroup
          label={t('omr.fields.variantCount')}
          choices={createRange(OMR_RANGES.variantCount.maximum, 1).map((value) => ({
            value,
            label: describeVariantCount(value),
          }))}
          value={template.variantCount}
          onChange={(variantCount) => onChange({ variantCount })}
        />
        <ChipGroup
          label={t('omr.fields.optionLabelStyle')}
          choices={OPTION_LABEL_STYLES.map((value) => ({
            value,
            label: [1, 2, 3].map((number) => formatListNumber(number, value)).join(' '),
          }))}
          value={template.optionLabelStyle}
          onChange={(optionLabelStyle) => onChange({ optionLabelStyle })}
        />
        <ChipGroup
          label={t('omr.fields.pageSize')}
          choices={PAGE_SIZES.map((value) => ({ value, label: value }))}
          value={template.pageSize}
          onChange={(pageSize) => onChange({ pageSize })}
        />
      </SurfaceCard>
    </FormScrollView>
  );
}
