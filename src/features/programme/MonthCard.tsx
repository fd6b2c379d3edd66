import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Month } from '@/books/calendar/day';
import { capitalised } from '@/i18n/translator';
import { useTranslator } from '@/i18n/useTranslator';
import { Stepper } from '@/ui/fields/Stepper';
import { Card } from '@/ui/Layout';
import { space } from '@/ui/theme';

interface Props {
  months: readonly Month[];
  place: number;
  onChange: (place: number) => void;
  testID: string;
  children: ReactNode;
}

/** One of several months, with the way to the others. */
export function MonthCard({ months, place, onChange, testID, children }: Props): ReactElement {
  const translator = useTranslator();
  const month = months[place];
  return (
    <Card gap="s">
      <View style={{ margin: -space.m, marginBottom: -space.s }}>
        <Stepper
          label={month ? capitalised(translator.month(month)) : ''}
          first={place === 0}
          last={place === months.length - 1}
          onStep={(by) => onChange(place + by)}
          testID={testID}
        />
      </View>
      {children}
    </Card>
  );
}
