import { MAX_NOTE_LENGTH, type Visit } from '@telehf/domain/visits/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/choice';
import { Field } from '@/components/ui/field';
import { errorText } from '@/lib/i18n';
import { useNoteDraft } from '@/store/visits/note-drafts';

export function DraftFields({ visit, lines }: { visit: Visit; lines: number }): ReactElement {
  const { t } = useTranslation();
  const { draft, state, change } = useNoteDraft(visit);
  const isTooLong = draft.note.trim().length > MAX_NOTE_LENGTH;
  return (
    <>
      <Field
        multiline
        numberOfLines={lines}
        label={t('visits.note.text')}
        hint={t(`visits.note.draft.${state}`)}
        error={isTooLong ? errorText({ error: 'too_long' }, { max: MAX_NOTE_LENGTH }) : undefined}
        value={draft.note}
        onChangeText={(note) => change({ note })}
      />
      <Chip
        isRow
        role="checkbox"
        label={t('visits.note.followUp')}
        isChosen={draft.follow_up}
        onPress={() => change({ follow_up: !draft.follow_up })}
      />
    </>
  );
}
