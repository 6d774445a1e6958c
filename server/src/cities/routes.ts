import { z } from 'zod';
import { createPageSchema } from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import { CurrencySchema } from '../http/schemas.js';
import { CURRENCY_EXPONENTS } from '../money/currencies.js';
import { CURRENCY_BY_COUNTRY, STORE_COUNTRIES } from '../regions/countries.js';
import { createCountryNameFormatter } from '../regions/country-names.js';
import { StoreCountrySchema } from '../stores/schemas.js';
import { findNearestCity, listCitiesByPrefix } from './queries.js';
import { CitySchema, CitySearchQuerySchema, LocaleQuerySchema, NearestCityQuerySchema } from './schemas.js';
import { createCitySearchKey } from './search-key.js';

const CountrySchema = z
  .object({ code: StoreCountrySchema, name: z.string(), currency: CurrencySchema, exponent: z.int() })
  .meta({ id: 'Country' });

export const cityRoutes = [
  defineRoute({
    method: 'get',
    path: '/countries',
    summary: 'List the countries in which a store can be opened, by name',
    access: 'public',
    query: LocaleQuerySchema,
    response: createPageSchema(CountrySchema),
    async handle({ query: { locale } }) {
      const formatCountryName = createCountryNameFormatter(locale);
      const collator = new Intl.Collator(locale);
      const countries = STORE_COUNTRIES.map((code) => {
        const currency = CURRENCY_BY_COUNTRY[code];
        return { code, name: formatCountryName(code), currency, exponent: CURRENCY_EXPONENTS[currency] };
      });
      return {
        items: countries.sort((first, second) => collator.compare(first.name, second.name)),
        nextCursor: null,
      };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/cities',
    summary: 'List the 12 largest cities with a name that starts with the query, in any of the languages',
    access: 'public',
    query: CitySearchQuerySchema,
    response: createPageSchema(CitySchema),
    async handle({ context, query: { query, locale } }) {
      const searchKey = createCitySearchKey(query);
      const cities = searchKey ? await listCitiesByPrefix(context.pool, searchKey, locale) : [];
      const formatCountryName = createCountryNameFormatter(locale);
      const items = cities.map((city) => ({ ...city, countryName: formatCountryName(city.country) }));
      return { items, nextCursor: null };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/cities/nearest',
    summary: 'Get the nearest city within 50 km of a position',
    access: 'public',
    query: NearestCityQuerySchema,
    response: z.object({ city: z.union([CitySchema, z.null()]) }),
    async handle({ context, query }) {
      const city = await findNearestCity(context.pool, query, query.locale);
      return {
        city: city && { ...city, countryName: createCountryNameFormatter(query.locale)(city.country) },
      };
    },
  }),
];
