import Check from '@icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslator } from '@/i18n/useTranslator';
import { Button } from '../Button';
import { Strip } from '../Chip';
import { Inline } from '../Layout';
import { Sheet } from '../overlays/Sheet';
import { lookOf, type Pictured } from '../pictures/looks';
import { Picture } from '../pictures/Picture';
import { PICTURES, type PictureName } from '../pictures/pictures';
import { PAINTS, radius, themedStyles, type Paint } from '../theme';
import { Touchable } from '../Touchable';
import { PickerField } from './PickerField';

interface Props {
  /** The item, category or account as the form now has it. */
  thing: Pictured;
  onChange: (look: { icon?: PictureName; colour?: Paint }) => void;
  grow?: boolean;
}

/** Chooses a picture and a colour from the bundled set. */
export function LookField({ thing, onChange, grow }: Props): ReactElement {
  const { t } = useTranslator();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const look = lookOf(thing);
  const close = (): void => setOpen(false);
  return (
    <>
      <PickerField
        grow={grow}
        label={t('look.title')}
        text={t('common.choose')}
        look={look}
        onPress={() => setOpen(true)}
        testID="look"
      />
      {open && (
        <Sheet
          title={t('look.title')}
          onClose={close}
          footer={<Button icon={Check} label={t('common.done')} onPress={close} testID="look-done" />}
        >
          <Strip>
            {(Object.keys(PAINTS) as Paint[]).map((colour) => (
              <Touchable
                key={colour}
                role="checkbox"
                aria-checked={colour === look.tint}
                aria-label={t(`look.colours.${colour}`)}
                onPress={() => onChange({ colour })}
                testID={`colour-${colour}`}
                style={[styles.option, colour === look.tint && styles.chosen]}
              >
                <Picture shape={look.shape} tint={colour} size={44} />
              </Touchable>
            ))}
          </Strip>
          <Inline wrap gap="xs" style={styles.grid}>
            {(Object.keys(PICTURES) as PictureName[]).map((icon) => (
              <Touchable
                key={icon}
                role="checkbox"
                aria-checked={PICTURES[icon] === look.shape}
                aria-label={t(`look.pictures.${icon}`)}
                onPress={() => onChange({ icon })}
                testID={`picture-${icon}`}
                style={[styles.option, PICTURES[icon] === look.shape && styles.chosen]}
              >
                <Picture
                  shape={PICTURES[icon]}
                  tint={PICTURES[icon] === look.shape ? look.tint : 'neutral'}
                  size={44}
                />
              </Touchable>
            ))}
          </Inline>
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  grid: { justifyContent: 'center' },
  option: { padding: 1, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.m + 3 },
  chosen: { borderColor: colours.accent },
}));
