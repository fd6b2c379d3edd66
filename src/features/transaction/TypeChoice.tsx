import Check from '@icons/check';
import ChevronDown from '@icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { isIncome, isOutflow, TRANSACTION_TYPES, type TransactionType } from '@/books/records/kinds';
import { useTranslator } from '@/i18n/useTranslator';
import { Sheet } from '@/ui/overlays/Sheet';
import { Icon } from '@/ui/pictures/Icon';
import { directionOf, lookOf } from '@/ui/pictures/looks';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

const SIDES = [
  ['common.income', TRANSACTION_TYPES.filter(isIncome)],
  ['common.expenses', TRANSACTION_TYPES.filter(isOutflow)],
] as const;

interface Props {
  chosen: TransactionType;
  onPick: (type: TransactionType) => void;
}

/** The form's title, in the colour of money in or out. Tapping it offers the other types. */
export function TypeChoice({ chosen, onPick }: Props): ReactElement {
  const { t } = useTranslator();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const { shape, tint } = directionOf(chosen);
  function pick(type: TransactionType): void {
    setOpen(false);
    if (type !== chosen) onPick(type);
  }
  return (
    <>
      <Touchable
        onPress={() => setOpen(true)}
        testID="type"
        style={[styles.title, tint === 'in' ? styles.in : styles.out]}
      >
        <Icon shape={shape} colour={tint} size={20} />
        <Text type="heading" colour={tint} maxFontSizeMultiplier={1}>
          {t(`types.${chosen}`)}
        </Text>
        <Icon shape={ChevronDown} colour={tint} size={18} />
      </Touchable>
      {open && (
        <Sheet title={t('form.whichType')} onClose={() => setOpen(false)}>
          {SIDES.map(([side, types]) => (
            <Section key={side} title={t(side)}>
              {types.map((type) => (
                <Row
                  key={type}
                  title={t(`types.${type}`)}
                  detail={t(`form.typeIs.${type}`)}
                  look={lookOf({ type })}
                  end={type === chosen && <Icon shape={Check} colour="accent" />}
                  onPress={() => pick(type)}
                  testID={`type-${type}`}
                />
              ))}
            </Section>
          ))}
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  title: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.s,
    borderRadius: radius.m,
  },
  in: { backgroundColor: colours.inSoft },
  out: { backgroundColor: colours.outSoft },
}));
