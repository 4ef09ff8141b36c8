import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { space } from '@/constants/tokens';
import { isPaperNew, type Paper } from '@/lib/paper/paper';

const FIELD_NAMES = ['schoolName', 'examTitle', 'className', 'subject'] as const;
type FieldName = (typeof FIELD_NAMES)[number];

const NEXT_KEY_PROPS = { returnKeyType: 'next', submitBehavior: 'submit' } as const;

export interface HeadingFieldsProps {
  paper: Paper;
  onChange: (fields: Partial<Paper>) => void;
}

/** The lines of the paper's heading. A new paper starts in the first empty one, and Next moves on. */
export function HeadingFields({ paper, onChange }: HeadingFieldsProps): ReactNode {
  const { t } = useTranslation('papers');
  const examTitleRef = useRef<TextInput>(null);
  const classNameRef = useRef<TextInput>(null);
  const subjectRef = useRef<TextInput>(null);
  const [autoFocusName] = useState(
    () => isPaperNew(paper) && FIELD_NAMES.find((name) => paper[name] === ''),
  );

  function getFieldProps(name: FieldName): TextFieldProps {
    return {
      label: t(`details.${name}`),
      placeholder: t(`details.examples.${name}`),
      value: paper[name],
      onChangeText: (text) => onChange({ [name]: text }),
      autoFocus: name === autoFocusName,
      autoCapitalize: 'words',
    };
  }

  return (
    <>
      <TextField
        {...getFieldProps('schoolName')}
        {...NEXT_KEY_PROPS}
        onSubmitEditing={() => examTitleRef.current?.focus()}
      />
      <TextField
        {...getFieldProps('examTitle')}
        {...NEXT_KEY_PROPS}
        ref={examTitleRef}
        onSubmitEditing={() => classNameRef.current?.focus()}
      />
      <View style={styles.row}>
        <TextField
          {...getFieldProps('className')}
          {...NEXT_KEY_PROPS}
          ref={classNameRef}
          onSubmitEditing={() => subjectRef.current?.focus()}
          style={styles.column}
        />
        <TextField
          {...getFieldProps('subject')}
          ref={subjectRef}
          returnKeyType="done"
          style={styles.column}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  column: { flex: 1 },
});
