export const STORE = {
  id: 's1',
  brandId: 'b1',
  brandName: 'Café Jasmin',
  logoUrl: null,
  name: 'La Marsa',
  address: '12 Avenue Habib Bourguiba',
  lat: 36.88,
  lng: 10.33,
  category: 'cafe',
  country: 'TN',
  timeZone: 'Africa/Tunis',
  hours: [{ weekday: 5, opensAtMinute: 1080, closesAtMinute: 120 }],
  isOpenNow: true,
  localWeekday: 5,
  nextChangeWeekMinute: 5 * 1440 + 120,
  liveCampaignCount: 2,
  distanceMeters: 350,
};

export const CITY = {
  id: 1,
  name: 'Sfax',
  country: 'TN',
  countryName: 'Tunisia',
  region: null,
  lat: 34.74,
  lng: 10.76,
};

export const createPage = (items: object[]) => ({ items, nextCursor: null });
