import { MAX_NOTE_LENGTH, type Visit } from '@telehf/domain/visits/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/choice';
import { Field } from '@/components/ui/field';
import { Notice } from '@/components/ui/notice';
import { errorText } from '@/lib/i18n';
import { useNoteDraft } from '@/store/visits/note-drafts';

export function DraftFields({ visit, lines, error }: { visit: Visit; lines: number; error?: string }): ReactElement {
  const { t } = useTranslation();
  const { draft, state, wasMerged, change } = useNoteDraft(visit);
  const isTooLong = draft.note.trim().length > MAX_NOTE_LENGTH;
  return (
    <>
      <Field
        multiline
        numberOfLines={lines}
        label={t('hosting.note.text')}
        hint={t(`hosting.note.draft.${state}`)}
        error={isTooLong ? errorText({ error: 'too_long' }, { max: MAX_NOTE_LENGTH }) : error}
        value={draft.note}
        onChangeText={(note) => change({ note })}
      />
      {wasMerged && <Notice tone="warning" text={t('hosting.note.draft.merged')} />}
      <Chip
        isRow
        role="checkbox"
        label={t('hosting.note.followUp')}
        isChosen={draft.follow_up}
        onPress={() => change({ follow_up: !draft.follow_up })}
      />
    </>
  );
}
