import { beforeAll, describe, expect, it } from 'vitest';
import { importCitiesOnce } from '../../src/cities/import-cities.js';
import { readBody } from '../support/client.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

beforeAll(() => importCitiesOnce(server.context.config.DATABASE_URL, 200_000), 60_000);

async function searchCities(query, locale = 'en') {
  const { items } = await readBody(server.anonymous.get('/cities').query({ query, locale }));
  return items;
}

describe('city search', () => {
  it.each([
    ['en', 'Cai', 'Cairo'],
    ['fr', 'le cai', 'Le Caire'],
    ['ar', 'قاهره', 'القاهرة'],
    ['es', 'moscu', 'Moscú'],
    ['de', ' MÜNCH ', 'München'],
    ['ru', 'Сфак', 'Сфакс'],
    ['zh', '巴黎', '巴黎'],
  ])('finds a city in %s by the prefix %s', async (locale, query, expectedName) => {
    const [city] = await searchCities(query, locale);
    expect(city.name).toBe(expectedName);
  });

  it('lists the largest city first', async () => {
    const cities = await searchCities('London');
    expect(cities.slice(0, 2).map((city) => city.country)).toEqual(['GB', 'CA']);
  });

  it("names the city and its country in the caller's language", async () => {
    const [city] = await searchCities('Sfax', 'ar');
    expect(city).toMatchObject({ name: 'صفاقس', country: 'TN', countryName: 'تونس' });
  });

  it('does not match a short query against names in other languages', async () => {
    const cities = await searchCities('La');
    expect(cities.map((city) => city.name)).not.toContain('London');
  });

  it.each([
    ['München', 'Munich'],
    ['Firen', 'Florence'],
    ['Nürn', 'Nuremberg'],
  ])('finds a city by its local name %s and shows the English name', async (query, expectedName) => {
    const [city] = await searchCities(query);
    expect(city.name).toBe(expectedName);
  });

  it('shows the current name of a city that matches by a former name', async () => {
    const [city] = await searchCities('Горький', 'ru');
    expect(city.name).toBe('Нижний Новгород');
  });

  it('does not match the prefix of an alternate name', async () => {
    expect(await searchCities('Tapar')).toEqual([]);
  });

  it('matches a whole alternate name', async () => {
    expect(await searchCities('Taparura')).toMatchObject([{ name: 'Sfax' }]);
  });

  it('lists a match of an alternate name after a smaller city with that proper name', async () => {
    const names = (await searchCities('Victoria')).map((city) => city.name);
    expect(names.filter((name) => ['Hong Kong', 'Victoria de Durango'].includes(name))).toEqual([
      'Victoria de Durango',
      'Hong Kong',
    ]);
  });

  it.each(['', '%', "'_\\"])('finds nothing for the query %j', async (query) => {
    expect(await searchCities(query)).toEqual([]);
  });

  it('lists a city once after a second import', async () => {
    await importCitiesOnce(server.context.config.DATABASE_URL);
    expect(await searchCities('Sfax')).toHaveLength(1);
  });
});

describe('city names', () => {
  it.each([
    ['ru', 'Naberezhnye Chelny', 'Набережные Челны'],
    ['ru', 'Astana', 'Астана'],
    ['ru', 'Guangzhou', 'Гуанчжоу'],
    ['zh', 'Markham', '万锦'],
    ['zh', 'Kobe', '神户'],
    ['ar', 'Maracay', 'ماراكاي'],
    ['ar', 'Oran', 'وهران'],
    ['fr', 'Sevilla', 'Séville'],
    ['de', 'Naples', 'Neapel'],
    ['es', 'Bordeaux', 'Burdeos'],
  ])('in %s names %s as %s', async (locale, query, expectedName) => {
    const [city] = await searchCities(query, locale);
    expect(city.name).toBe(expectedName);
  });

  it('names two cities with the same GeoNames name separately', async () => {
    const cities = await searchCities('Suzhou', 'zh');
    expect(cities.slice(0, 2).map((city) => city.name)).toEqual(['苏州', '宿州']);
  });

  it('shows the Latin name in place of a discarded guess', async () => {
    const [city] = await searchCities('Jianshui', 'zh');
    expect(city.name).toBe('Jianshui');
  });
});

describe('nearest city', () => {
  it('names the city around a position', async () => {
    const { city } = await readBody(server.anonymous.get('/cities/nearest?lat=36.8&lng=10.18&locale=es'));
    expect(city).toMatchObject({ name: 'Túnez', country: 'TN' });
  });

  it('is null in the open ocean', async () => {
    expect(await readBody(server.anonymous.get('/cities/nearest?lat=0&lng=-30'))).toEqual({ city: null });
  });
});

it('lists the store countries with their currency and exponent', async () => {
  const { items } = await readBody(server.anonymous.get('/countries?locale=fr'));
  expect(items).toContainEqual({ code: 'TN', name: 'Tunisie', currency: 'TND', exponent: 3 });
});
