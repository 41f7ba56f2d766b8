import type {
  Annotation,
  Bundle,
  BundleEntry,
  BundleLink,
  CodeableConcept,
  Observation,
  Patient,
  Practitioner,
  Reference,
} from '@medplum/fhirtypes';
import type { Person } from '@telehf/domain/patients/people';
import { toInstant } from '@telehf/domain/time';
import type { VitalEntry } from '@telehf/domain/vitals/schemas';
import type { Page } from '@telehf/domain/wire';
import { v5 as derivedId } from 'uuid';

import type { PatientRow } from '../db/tables/patients';

type Result = Pick<Observation, 'valueQuantity' | 'dataAbsentReason'>;
type Measure = Result & Pick<Observation, 'code' | 'component'>;

/** Fixed for good, so that a receiver sees the same ids in every hand-over. */
const ID_NAMESPACE = '4c1f0a52-6f0e-4d0b-9a57-3be1c07d8e64';
const VITAL_SIGNS: CodeableConcept = {
  coding: [
    {
      system: 'http://terminology.hl7.org/CodeSystem/observation-category',
      code: 'vital-signs',
      display: 'Vital Signs',
    },
  ],
};
const NOT_MEASURED: CodeableConcept = {
  coding: [
    {
      system: 'http://terminology.hl7.org/CodeSystem/data-absent-reason',
      code: 'not-performed',
      display: 'Not Performed',
    },
  ],
  text: 'Could not be measured',
};

function loinc(text: string, ...codes: string[]): CodeableConcept {
  return { coding: codes.map((code) => ({ system: 'http://loinc.org', code })), text };
}

function result(value: number | null, code: string, unit = code): Result {
  if (value === null) return { dataAbsentReason: NOT_MEASURED };
  return { valueQuantity: { value, unit, system: 'http://unitsofmeasure.org', code } };
}

/** The names go into the ids. Wellbeing is not a vital sign, and has no code. */
function measuresOf({
  weight_kg,
  systolic,
  diastolic,
  pulse,
  spo2,
  versions = [],
}: VitalEntry): Record<string, Measure> {
  // A receiver that holds a value has to hear that an edit removed it.
  const hasHadSpo2 = spo2 !== null || versions.some((version) => version.applied && version.spo2 !== null);
  return {
    bodyweight: { code: loinc('Body weight', '29463-7'), ...result(weight_kg, 'kg') },
    bp: {
      code: loinc('Blood pressure', '85354-9'),
      ...(systolic === null && { dataAbsentReason: NOT_MEASURED }),
      component: [
        { code: loinc('Systolic blood pressure', '8480-6'), ...result(systolic, 'mm[Hg]', 'mmHg') },
        { code: loinc('Diastolic blood pressure', '8462-4'), ...result(diastolic, 'mm[Hg]', 'mmHg') },
      ],
    },
    heartrate: { code: loinc('Heart rate', '8867-4'), ...result(pulse, '/min', 'beats/minute') },
    ...(hasHadSpo2 && {
      oxygensat: { code: loinc('Oxygen saturation', '2708-6', '59408-5'), ...result(spo2, '%') },
    }),
  };
}

function statusOf({ deleted, struck, edited }: VitalEntry, { dataAbsentReason }: Measure): Observation['status'] {
  if (deleted || struck) return 'entered-in-error';
  if (edited) return 'amended';
  return dataAbsentReason ? 'cancelled' : 'final';
}

function practitioner({ id, display_name }: Person): Reference<Practitioner> {
  return {
    type: 'Practitioner',
    identifier: { system: 'urn:ietf:rfc:3986', value: `urn:uuid:${id}` },
    display: display_name,
  };
}

function notesOn({ clock_adjusted, entered_by, synced_at, strikes }: VitalEntry): Annotation[] {
  const notes: Annotation[] = [];
  if (clock_adjusted) notes.push({ text: 'The phone’s clock was wrong, so the server corrected the time.' });
  if (entered_by) {
    notes.push({
      authorReference: practitioner(entered_by),
      time: synced_at,
      text: 'Reported by the patient, and entered by staff.',
    });
  }
  const strike = strikes?.find(({ undone }) => !undone);
  if (strike)
    notes.push({ authorReference: practitioner(strike.by), time: strike.at, text: `Struck: ${strike.reason}` });
  return notes;
}

export function observationsOf(entry: VitalEntry): Observation[] {
  const patient = { reference: `Patient/${entry.patient_id}` };
  const note = notesOn(entry);
  return Object.entries(measuresOf(entry)).map(([name, measure]) => ({
    resourceType: 'Observation',
    id: derivedId(`${entry.id} ${name}`, ID_NAMESPACE),
    meta: { profile: ['http://hl7.org/fhir/StructureDefinition/vitalsigns'] },
    status: statusOf(entry, measure),
    category: [VITAL_SIGNS],
    subject: patient,
    performer: entry.entered_by ? [patient, practitioner(entry.entered_by)] : [patient],
    effectiveDateTime: entry.measured_at,
    ...measure,
    ...(note.length > 0 && { note }),
  }));
}

function toEntry(resource: Patient | Observation, origin: string): BundleEntry {
  const mode = resource.resourceType === 'Patient' ? 'include' : 'match';
  return { fullUrl: `${origin}/${resource.resourceType}/${resource.id}`, resource, search: { mode } };
}

function linksOf(self: URL, nextCursor: string | null): BundleLink[] {
  const links = [{ relation: 'self', url: self.href }];
  if (!nextCursor) return links;
  const next = new URL(self);
  next.searchParams.set('cursor', nextCursor);
  return [...links, { relation: 'next', url: next.href }];
}

/** The patient is named only by the programme's pseudonymous code. */
export function toBundle({ id, code }: PatientRow, page: Page<VitalEntry>, self: URL, now: number): Bundle {
  const patient: Patient = { resourceType: 'Patient', id, identifier: [{ value: code }] };
  return {
    resourceType: 'Bundle',
    type: 'searchset',
    timestamp: toInstant(now),
    link: linksOf(self, page.next),
    entry: [patient, ...page.items.flatMap(observationsOf)].map((resource) => toEntry(resource, self.origin)),
  };
}
