import { readFileSync } from 'node:fs';
import path from 'node:path';
import type {
  FormSubmission,
  Target,
  WorkerJob,
} from '../../src/shared/api/generated';
import targetsByGarment from '../demo/targets.json';

export interface FormContent extends Required<
  Omit<FormSubmission, 'baseVersion'>
> {
  photos: Blob[];
}

type DemoGarment = keyof typeof targetsByGarment;

const SCENE_NAMES = ['front', 'seam', 'buttons'];
/** Deviations from the targets, as fractions of each tolerance. */
const DEVIATIONS = [0, 0.5, -0.3];

function readPhoto(garment: DemoGarment, sceneName: string): Blob {
  const fileName = `${garment.toLowerCase()}-${sceneName}.jpg`;
  const content = readFileSync(
    path.join(__dirname, '../demo/photos', fileName),
  );
  return new File([content], fileName, { type: 'image/jpeg' });
}

/** Builds a form with three photos whose measurements are all within the product's tolerances. */
export function buildSampleForm(job: WorkerJob): FormContent {
  const garment = Object.hasOwn(targetsByGarment, job.garmentType)
    ? (job.garmentType as DemoGarment)
    : 'Shirt';
  const targets = job.targets.length
    ? job.targets
    : (targetsByGarment[garment] as Target[]);
  return {
    measurements: targets.map(({ name, value, tolerance, unit }, index) => {
      const deviation =
        tolerance * (DEVIATIONS[index % DEVIATIONS.length] ?? 0);
      const measuredValue = value + Math.trunc(deviation * 10) / 10;
      return {
        name,
        unit,
        value: Math.max(0, Number(measuredValue.toFixed(4))),
      };
    }),
    alterations: ['Took in sides 1 cm'],
    notes: 'Pressed and on the rail.',
    photos: SCENE_NAMES.map(sceneName => readPhoto(garment, sceneName)),
  };
}
