import type { TypedVitals } from '@telehf/domain/vitals/form';
import type { VitalValues } from '@telehf/domain/vitals/values';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { FieldFrame } from '@/components/ui/field-frame';
import { useFontScale } from '@/components/ui/font-scale';
import { useRevealAsFocus } from '@/components/ui/reveal';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type Colour, useColours } from '@/constants/theme';
import { FEELINGS } from '@/lib/vitals/measures';

/** What five buttons with German labels need to stand side by side. */
const ROW_WIDTH = 375;

function Face({ level, colour }: { level: number; colour: Colour }): ReactElement {
  const ink = useColours()[colour];
  const smile = level - 3;
  const corners = 21 - smile;
  return (
    <View aria-hidden>
      <Svg width={36} height={36} viewBox="0 0 32 32" fill="none" stroke={ink} strokeWidth={2} strokeLinecap="round">
        <Circle cx={16} cy={16} r={14} />
        <Circle cx={11.5} cy={12.5} r={0.75} />
        <Circle cx={20.5} cy={12.5} r={0.75} />
        <Path d={`M10 ${corners} Q16 ${corners + 3.5 * smile} 22 ${corners}`} />
      </Svg>
    </View>
  );
}

/** Five faces side by side, or where that is too tight, one below the other. */
export function FeelingChoice({ control }: { control: Control<TypedVitals, unknown, VitalValues> }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'wellbeing' });
  const frame = useRevealAsFocus(field.ref);
  const scale = useFontScale();
  const isRow = useWindowDimensions().width >= ROW_WIDTH && scale <= 1;
  const question = t('vitals.fields.wellbeing');

  return (
    <View ref={frame}>
      <FieldFrame label={question} error={fieldState.error?.message} isErrorFirst>
        <View role="radiogroup" aria-label={question} className={isRow ? 'flex-row gap-1' : 'gap-2'}>
          {FEELINGS.map((level) => {
            const isChosen = level === field.value;
            const ink = isChosen ? 'on-link' : 'ink';
            const feeling = t(`vitals.feelings.level${level}`);
            const name = `${level} – ${feeling}`;
            return (
              <Touchable
                key={level}
                role="radio"
                aria-checked={isChosen}
                aria-label={name}
                onPress={() => field.onChange(level)}
                frame={`border-2 ${isRow ? 'flex-1' : ''} ${isChosen ? 'border-link bg-link' : 'border-outline bg-surface'}`}
                className={`items-center py-2 ${isRow ? 'gap-1 px-px pt-3' : 'flex-row gap-3 px-3'}`}
              >
                {isRow && (
                  <Text variant="caption" colour={ink} className="absolute left-1 top-0.5">
                    {level}
                  </Text>
                )}
                <Face level={level} colour={ink} />
                <Text variant={isRow ? 'caption' : 'strong'} colour={ink} className={isRow ? 'text-center' : ''}>
                  {isRow ? feeling : name}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </FieldFrame>
    </View>
  );
}
