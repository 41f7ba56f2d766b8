import type { Question } from '@telehf/domain/questionnaires/questions';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Text } from '@/components/ui/text';

interface QuestionHeadingProps {
  question: Question;
  number: number;
  total: number;
}

export function QuestionHeading({ question, number, total }: QuestionHeadingProps): ReactElement {
  const { t } = useTranslation();
  const block = useRef<View>(null);
  const progress = t('questionnaires.progress', { number, total });

  // A phone reads each new question out. In a browser the focus moves to it, unless its field takes that.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${progress}. ${question.text}`);
    if (question.type !== 'number') block.current?.focus();
  }, [progress, question]);

  return (
    <View ref={block} tabIndex={-1} className="gap-2">
      <Text variant="label" colour="muted">
        {progress}
      </Text>
      <View aria-hidden className="mb-2 h-2 overflow-hidden rounded-full bg-line">
        <View className="h-2 rounded-full bg-primary" style={{ width: `${(100 * number) / total}%` }} />
      </View>
      <Text variant="heading" maxFontSizeMultiplier={1.8}>
        {question.text}
      </Text>
    </View>
  );
}
