import type {
  Bundle,
  BundleEntry,
  BundleLink,
  CodeableConcept,
  Observation,
  Patient,
  Quantity,
} from '@medplum/fhirtypes';
import { toInstant } from '@telehf/domain/time';
import type { VitalEntry } from '@telehf/domain/vitals/schemas';
import type { Page } from '@telehf/domain/wire';
import { v5 as derivedId } from 'uuid';

import type { PatientRow } from '../db/tables/patients';

type Measure = Pick<Observation, 'code' | 'valueQuantity' | 'component'>;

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

function loinc(text: string, ...codes: string[]): CodeableConcept {
  return { coding: codes.map((code) => ({ system: 'http://loinc.org', code })), text };
}

function ucum(value: number, code: string, unit = code): Quantity {
  return { value, unit, system: 'http://unitsofmeasure.org', code };
}

/** The names go into the ids. Wellbeing is not a vital sign, and has no code. */
function measuresOf({ weight_kg, systolic, diastolic, pulse, spo2 }: VitalEntry): Record<string, Measure> {
  return {
    bodyweight: { code: loinc('Body weight', '29463-7'), valueQuantity: ucum(weight_kg, 'kg') },
    bp: {
      code: loinc('Blood pressure', '85354-9'),
      component: [
        { code: loinc('Systolic blood pressure', '8480-6'), valueQuantity: ucum(systolic, 'mm[Hg]', 'mmHg') },
        { code: loinc('Diastolic blood pressure', '8462-4'), valueQuantity: ucum(diastolic, 'mm[Hg]', 'mmHg') },
      ],
    },
    heartrate: { code: loinc('Heart rate', '8867-4'), valueQuantity: ucum(pulse, '/min', 'beats/minute') },
    ...(spo2 !== null && {
      oxygensat: { code: loinc('Oxygen saturation', '2708-6', '59408-5'), valueQuantity: ucum(spo2, '%') },
    }),
  };
}

function statusOf({ deleted, edited }: VitalEntry): Observation['status'] {
  if (deleted) return 'entered-in-error';
  return edited ? 'amended' : 'final';
}

function observationsOf(entry: VitalEntry): Observation[] {
  const patient = { reference: `Patient/${entry.patient_id}` };
  return Object.entries(measuresOf(entry)).map(([name, measure]) => ({
    resourceType: 'Observation',
    id: derivedId(`${entry.id} ${name}`, ID_NAMESPACE),
    meta: { profile: ['http://hl7.org/fhir/StructureDefinition/vitalsigns'] },
    status: statusOf(entry),
    category: [VITAL_SIGNS],
    subject: patient,
    performer: [patient],
    effectiveDateTime: entry.measured_at,
    ...measure,
    ...(entry.clock_adjusted && { note: [{ text: 'The phone’s clock was wrong, so the server corrected the time.' }] }),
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
