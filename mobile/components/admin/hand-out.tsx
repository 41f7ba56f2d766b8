import type { Language } from '@telehf/domain/accounts/session';
import type { IssuedAccess } from '@telehf/domain/administration/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { encode } from 'uqr';

import { LANGUAGE_OPTIONS } from '@/components/auth/language-choice';
import { Choice } from '@/components/ui/choice';
import { PrintButton } from '@/components/ui/print-button';
import { SERVER_URL } from '@/lib/platform/server-address';
import { useAppSelector } from '@/store/core';
import { selectLanguage, useAccount } from '@/store/session';

const ADDRESS = `${SERVER_URL}/app/`;
const HEADING = 'mb-[2mm] mt-[6mm] text-[18pt] font-bold';
const TO_TYPE = 'font-mono text-[20pt] font-bold';

/** Only the address, so that a scanner's history gives no access. */
function QrCode(): ReactElement {
  const { size, data } = encode(ADDRESS, { ecc: 'Q', border: 4 });
  const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
  return (
    <svg width="52mm" height="52mm" viewBox={`0 0 ${size} ${size}`} shapeRendering="crispEdges">
      <path d={squares.join('')} />
    </svg>
  );
}

function Sheet({ access, language }: { access: IssuedAccess; language: Language }): ReactElement {
  const t = useTranslation().i18n.getFixedT(language);
  const { name, phone } = useAccount().programme;
  return (
    <div lang={language} className="text-[14pt] leading-[1.35]">
      <p>{name}</p>
      <h1 className="text-[26pt] font-bold">{t('handOut.title')}</h1>
      <div className="flex items-center gap-[4mm]">
        <div className="flex-1">
          <h2 className={HEADING}>{t('handOut.open')}</h2>
          <p>{t('handOut.scan')}</p>
          <p className="mt-[2mm] font-mono font-bold">{ADDRESS}</p>
        </div>
        <QrCode />
      </div>
      <h2 className={HEADING}>{t('handOut.signIn')}</h2>
      <dl className="mb-[2mm] rounded-[3mm] border-2 border-solid border-black px-[5mm] py-[3mm]">
        <dt>{t('auth.userId')}</dt>
        <dd className={`${TO_TYPE} mb-[2mm]`}>{access.user_id}</dd>
        <dt>{t('handOut.password')}</dt>
        <dd className={TO_TYPE}>{access.one_time_password}</dd>
      </dl>
      <p>{t('handOut.ownPassword')}</p>
      <h2 className={HEADING}>{t('handOut.weigh')}</h2>
      <ul className="list-disc pl-[6mm]">
        {Object.values(t('handOut.weighing', { returnObjects: true })).map((step) => (
          <li key={step}>{step}</li>
        ))}
      </ul>
      {phone && (
        <>
          <h2 className={HEADING}>{t('handOut.help')}</h2>
          <p className={TO_TYPE}>{phone}</p>
        </>
      )}
      <p className="mt-[6mm] text-[12pt]">{t('handOut.caution')}</p>
    </div>
  );
}

/** One page for a patient to take home. */
export function HandOut({ access }: { access: IssuedAccess }): ReactElement {
  const { t } = useTranslation();
  const [language, setLanguage] = useState(useAppSelector(selectLanguage));
  return (
    <>
      <Choice label={t('handOut.language')} options={LANGUAGE_OPTIONS} value={language} onChange={setLanguage} />
      <PrintButton
        kind="secondary"
        label={t('handOut.print')}
        makeSheet={() => <Sheet access={access} language={language} />}
      />
    </>
  );
}
