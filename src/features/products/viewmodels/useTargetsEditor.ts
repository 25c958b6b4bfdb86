import { useQuery } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';
import { useCallback, useEffect, useRef } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import type { TargetTemplate, Unit } from '../../../shared/api';
import { collapseWhitespace } from '../../../shared/domain';
import { useDebouncedValue } from '../../../shared/hooks';
import { useApi } from '../../../shared/sync';
import { getTargetTemplateQuery } from '../services/formQueries';
import {
  changeDraftUnit,
  createEmptyDraft,
  createPrefilledDrafts,
  MAXIMUM_TARGET_COUNT,
  type TargetDraft,
} from '../services/targetDrafts';
import type { ProductForm } from './useProductForm';

const NO_TEMPLATE: readonly TargetTemplate[] = [];

export function useTargetsEditor({ control, getValues }: ProductForm) {
  const { fields, append, remove, replace } = useFieldArray({
    control,
    name: 'targets',
  });
  const garmentType = useDebouncedValue(
    collapseWhitespace(useWatch({ control, name: 'garmentType' })),
  );
  const { data: template = NO_TEMPLATE } = useQuery(
    getTargetTemplateQuery(useApi(), garmentType),
  );
  const prefilledDrafts = useRef<TargetDraft[] | null>(null);

  const prefillTargets = useCallback(() => {
    const drafts = createPrefilledDrafts(template);
    // `replace` clones the drafts, so typing leaves this copy unchanged.
    prefilledDrafts.current = drafts;
    replace(drafts);
  }, [template, replace]);

  // The rows follow the garment type until the user edits them.
  useEffect(() => {
    if (isEqual(getValues('targets'), prefilledDrafts.current)) {
      prefillTargets();
    }
  }, [prefillTargets, getValues]);

  const unit = fields[0]?.unit ?? 'cm';
  return {
    fields,
    unit,
    canAdd: fields.length < MAXIMUM_TARGET_COUNT,
    prefillTargets,
    addTarget: () => append(createEmptyDraft(unit)),
    removeTarget: remove,
    changeUnit: (nextUnit: Unit) =>
      replace(
        getValues('targets').map(draft =>
          changeDraftUnit(draft, nextUnit, template),
        ),
      ),
  };
}
