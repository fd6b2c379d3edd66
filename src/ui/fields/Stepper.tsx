import ChevronLeft from '@icons/chevron-left';
import ChevronRight from '@icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslator } from '@/i18n/useTranslator';
import { IconButton } from '../Button';
import { Inline } from '../Layout';
import { Text } from '../Text';

interface Props {
  /** The month or other period that is shown. */
  label: string;
  onStep: (by: -1 | 1) => void;
  first?: boolean;
  last?: boolean;
  testID?: string;
}

/** Goes from one period to the next. Its buttons are `<testID>-previous` and `<testID>-next`. */
export function Stepper({ label, onStep, first, last, testID = 'period' }: Props): ReactElement {
  const { t } = useTranslator();
  return (
    <Inline gap="none">
      <IconButton
        icon={ChevronLeft}
        label={t('common.previous')}
        disabled={first}
        onPress={() => onStep(-1)}
        testID={`${testID}-previous`}
      />
      <Text type="strong" align="center" aria-live="polite" testID={testID} style={{ flex: 1 }}>
        {label}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('common.next')}
        disabled={last}
        onPress={() => onStep(1)}
        testID={`${testID}-next`}
      />
    </Inline>
  );
}
