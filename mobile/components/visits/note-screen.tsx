import { factsOf } from '@telehf/domain/visits/schemas';
import { awaitsNote } from '@telehf/domain/visits/states';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { Loaded } from '@/components/ui/states';
import { useParams } from '@/lib/navigation';
import { placeOf } from '@/lib/visits/origin';
import { useNow } from '@/store/device';
import { useOpenWork } from '@/store/session/use-open-work';
import { useVisitQuery } from '@/store/visits/endpoints';

import { AddendumForm } from './addendum-form';
import { NoteForm } from './note-form';
import { StaffVisitCard } from './staff-visit-card';

/** The form for a visit's note, or once that is saved, the note with the form for an addendum. */
export function NoteScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useParams<'Note'>();
  const query = useVisitQuery({ id: params.id });
  const [openedAt] = useState(Date.now);
  const now = useNow();
  useOpenWork();
  const data = query.currentData;
  if (data?.may_note && (data.status === 'scheduled' || awaitsNote(factsOf(data))))
    return <NoteForm visit={data} isCurrent={(query.fulfilledTimeStamp ?? 0) >= openedAt} now={now} />;
  return (
    <Screen title={t('hosting.note.title')} back={placeOf(params)} needsConnection>
      <Loaded query={{ ...query, data }}>
        {(visit) => (
          <>
            <StaffVisitCard visit={visit} now={now} />
            {visit.noted_at ? <AddendumForm visit={visit} /> : null}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
