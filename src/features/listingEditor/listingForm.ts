import {
  allergenDeclarationSchema,
  createListingRequestSchema,
  currencySchema,
  dietaryTagListSchema,
  formatPriceInput,
  getMinorUnitDigits,
  LIMITS,
  parsePrice,
  type Allergen,
  type CreateListingRequest,
  type DietaryTag,
  type Listing,
  type PickupPoint,
} from '@porchplate/contract';
import type { TFunction } from 'i18next';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { copyWindows, listUpcomingWindows, suggestWindow, toWindowDraft, type WindowDraft } from './windowDraft';

export interface ListingFormValues {
  name: string;
  description: string;
  priceMinor: string;
  currency: string;
  pickupPointId: string;
  windows: WindowDraft[];
  /** Null is undeclared. An empty list with hasAllergens false declares none. */
  allergens: Allergen[] | null;
  hasAllergens: boolean;
  dietaryTags: DietaryTag[];
  orderCutoffMinutes: number | null;
  preparationMinutes: string;
  maxQuantity: string;
}

export type ValidListing = Omit<CreateListingRequest, 'published' | 'photoId' | 'windows'> & { windows: WindowDraft[] };

export type ListingFormControl = Control<ListingFormValues, unknown, ValidListing>;

const FIELD_SCHEMAS = createListingRequestSchema.shape;

/** A whole number in a text field, or null when the field is blank. */
export function createIntegerTextSchema(t: TFunction): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .normalize('NFKC')
    .regex(/^\d{0,9}$/, t('listingEditor.errors.wholeNumber'))
    .transform(text => (text === '' ? null : Number(text)));
}

function describePriceError(t: TFunction, text: string, currencyText: string): string | undefined {
  const currency = currencySchema.safeParse(currencyText).data;
  const error = currency && parsePrice(text, currency).error;
  if (!currency || !error) {
    return undefined;
  }
  const example = formatPriceInput(getMinorUnitDigits(currency) === 0 ? 500 : 1250, currency);
  return t(`listingEditor.errors.${error}`, { text: text.trim(), currency, example });
}

/** The contract's rules for a listing, applied to the text of the form's fields. */
export function createListingFormSchema(t: TFunction): z.ZodType<ValidListing, ListingFormValues> {
  return z
    .object({
      name: FIELD_SCHEMAS.name,
      description: FIELD_SCHEMAS.description,
      priceMinor: z.string(),
      currency: z.string().refine(text => currencySchema.safeParse(text).success, t('listingEditor.errors.currency')),
      pickupPointId: z.string(),
      windows: z
        .array(z.custom<WindowDraft>())
        .refine(
          drafts =>
            drafts.reduce((count, draft) => count + 1 + draft.repeatWeekCount, 0) <= LIMITS.maxUpcomingWindowCount,
          t('listingEditor.windows.tooMany', { count: LIMITS.maxUpcomingWindowCount }),
        ),
      allergens: allergenDeclarationSchema,
      hasAllergens: z.boolean(),
      dietaryTags: dietaryTagListSchema,
      orderCutoffMinutes: z.number().nullable(),
      preparationMinutes: createIntegerTextSchema(t).pipe(FIELD_SCHEMAS.preparationMinutes.unwrap()),
      maxQuantity: createIntegerTextSchema(t).pipe(FIELD_SCHEMAS.maxQuantity.unwrap()),
    })
    .superRefine(({ priceMinor, currency, hasAllergens, allergens }, context) => {
      const priceError = describePriceError(t, priceMinor, currency);
      if (priceError) {
        context.addIssue({ code: 'custom', path: ['priceMinor'], message: priceError });
      }
      // An empty list would otherwise be saved as a declaration of no allergens.
      if (hasAllergens && !allergens?.length) {
        context.addIssue({ code: 'custom', path: ['allergens'], message: t('listingEditor.allergens.required') });
      }
    })
    .transform(({ hasAllergens: _hasAllergens, ...fields }) => {
      const currency = currencySchema.parse(fields.currency);
      return { ...fields, currency, priceMinor: z.int().parse(parsePrice(fields.priceMinor, currency).priceMinor) };
    });
}

export function createBlankValues(point: PickupPoint, currency: string, now: Date): ListingFormValues {
  return {
    name: '',
    description: '',
    priceMinor: '',
    currency,
    pickupPointId: point.id,
    windows: [suggestWindow(undefined, point.timeZone, now)],
    allergens: null,
    hasAllergens: false,
    dietaryTags: [],
    orderCutoffMinutes: null,
    preparationMinutes: '',
    maxQuantity: '',
  };
}

export function createEditValues(listing: Listing, now: Date): ListingFormValues {
  return {
    name: listing.name,
    description: listing.description,
    priceMinor: formatPriceInput(listing.priceMinor, listing.currency),
    currency: listing.currency,
    pickupPointId: listing.pickupPointId,
    windows: listUpcomingWindows(listing.windows, now).map(toWindowDraft),
    allergens: listing.allergens,
    hasAllergens: Boolean(listing.allergens?.length),
    dietaryTags: listing.dietaryTags,
    orderCutoffMinutes: listing.orderCutoffMinutes,
    preparationMinutes: String(listing.preparationMinutes ?? ''),
    maxQuantity: String(listing.maxQuantity ?? ''),
  };
}

export function createDuplicateValues(source: Listing, now: Date): ListingFormValues {
  const copies = copyWindows(source.windows, now);
  return {
    ...createEditValues(source, now),
    windows: copies.length > 0 ? copies : [suggestWindow(source.windows.at(-1), source.timeZone, now)],
  };
}
