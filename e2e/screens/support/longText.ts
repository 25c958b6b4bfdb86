import { getRelativeDate, type Workshop } from '../../support';

export const LONG_NAME =
  'María de los Ángeles Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh';
export const LONG_COMMENT =
  'The left sleeve is 1.5 cm too long and the side seam puckers below the pocket. Unpick it, press the allowance flat and sew it again with a finer needle.';
const LONG_MEASUREMENT_NAME = 'Centre back neck to natural waistline';

/** Creates a tailor, and returns product fields and form content, all with very long text. */
export async function createLongTextData(workshop: Workshop) {
  const tailor = await workshop.createEmployee({
    name: LONG_NAME,
    skills: ['Hand-rolled hems and invisible mending', 'Goldwork embroidery'],
  });
  const createProductFields = (sequenceNumber: number) => ({
    ids: [`CEREMONIAL-UNIFORM-WINTER-${workshop.suffix}-${sequenceNumber}`],
    garmentType: 'Double-breasted ceremonial greatcoat with detachable cape',
    instructions: LONG_COMMENT,
    priority: 'urgent' as const,
    dueDate: getRelativeDate(-120),
    newOrder: {
      orderNumber: `PURCHASE-ORDER-${workshop.suffix}-REVISION-${sequenceNumber}`,
      customerRef:
        'The Royal Philharmonic Society of Kingston upon Thames, wardrobe department',
      dueDate: getRelativeDate(-120),
    },
    targets: [
      {
        name: LONG_MEASUREMENT_NAME,
        value: 115.0625,
        tolerance: 0.125,
        unit: 'in' as const,
      },
      { name: 'Chest', value: 104, tolerance: 1.3, unit: 'cm' as const },
    ],
  });
  const form = {
    measurements: [
      { name: LONG_MEASUREMENT_NAME, value: 127.4375, unit: 'in' as const },
    ],
    alterations: [LONG_COMMENT],
    notes: LONG_COMMENT,
  };
  return { tailor, createProductFields, form };
}
