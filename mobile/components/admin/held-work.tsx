import type { HeldItems } from '@telehf/domain/administration/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailLine } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { Loaded } from '@/components/ui/states';
import { useHeldWorkQuery } from '@/store/administration/endpoints';

const ICONS: Record<HeldItems['kind'], IconName> = { patients: 'users', visits: 'file-text', tasks: 'clipboard' };

/** What has to be handed over before this member of staff can be deactivated. */
export function HeldWork({ profileId }: { profileId: string }): ReactElement {
  const { t } = useTranslation();
  const work = useHeldWorkQuery({ id: profileId });
  return (
    <Loaded query={work}>
      {({ held }) =>
        held.map(({ kind, count, patient_codes, has_more_patients }) => (
          <DetailLine key={kind} icon={ICONS[kind]} colour="danger">
            {`${t(`admin.held.${kind}`, { count })}: ${patient_codes.join(', ')}${has_more_patients ? ', …' : ''}`}
          </DetailLine>
        ))
      }
    </Loaded>
  );
}
