import ChevronDown from '@icons/chevron-down';
import type { ReactElement } from 'react';
import { Icon } from '../pictures/Icon';
import { Picture, type Look } from '../pictures/Picture';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, useFieldStyles, type Labelled } from './Field';

interface Props extends Labelled {
  /** What is chosen now. */
  text: string;
  look?: Look;
  onPress: () => unknown;
  error?: string;
  testID?: string;
}

/** A field that opens a sheet to choose from. */
export function PickerField({ text, look, onPress, ...field }: Props): ReactElement {
  const styles = useFieldStyles();
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${text}`}
        onPress={onPress}
        testID={field.testID}
        style={[styles.box, styles.inside, !!field.error && styles.wrong]}
      >
        {look && <Picture {...look} size={30} />}
        <Text style={{ flex: 1 }}>{text}</Text>
        <Icon shape={ChevronDown} colour="muted" size={20} />
      </Touchable>
    </Field>
  );
}
