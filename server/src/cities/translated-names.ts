import { LOCALES, type Locale } from '../text/locales.js';

/**
 * GeoNames does not tag its alternate names with a language, so the main cities of the markets have model-written
 * translations. The key is the country and the GeoNames name; the names are in the order of `LOCALES`.
 */
const TRANSLATED_NAMES: Record<string, string> = {
  'AE Abu Dhabi': 'Abu Dhabi|Abou Dabi|أبوظبي|Abu Dabi|Abu Dhabi|Абу-Даби|阿布扎比',
  'AE Dubai': 'Dubai|Dubaï|دبي|Dubái|Dubai|Дубай|迪拜',
  'AT Vienna': 'Vienna|Vienne|فيينا|Viena|Wien|Вена|维也纳',
  'BE Brussels': 'Brussels|Bruxelles|بروكسل|Bruselas|Brüssel|Брюссель|布鲁塞尔',
  'BH Manama': 'Manama|Manama|المنامة|Manama|Manama|Манама|麦纳麦',
  'CA Montréal': 'Montreal|Montréal|مونتريال|Montreal|Montreal|Монреаль|蒙特利尔',
  'CH Genève': 'Geneva|Genève|جنيف|Ginebra|Genf|Женева|日内瓦',
  'CN Beijing': 'Beijing|Pékin|بكين|Pekín|Peking|Пекин|北京',
  'CN Shanghai': 'Shanghai|Shanghai|شنغهاي|Shanghái|Shanghai|Шанхай|上海',
  'CZ Prague': 'Prague|Prague|براغ|Praga|Prag|Прага|布拉格',
  'DE Berlin': 'Berlin|Berlin|برلين|Berlín|Berlin|Берлин|柏林',
  'DE Köln': 'Cologne|Cologne|كولونيا|Colonia|Köln|Кёльн|科隆',
  'DE Munich': 'Munich|Munich|ميونخ|Múnich|München|Мюнхен|慕尼黑',
  'DZ Algiers': 'Algiers|Alger|الجزائر|Argel|Algier|Алжир|阿尔及尔',
  'EG Alexandria': 'Alexandria|Alexandrie|الإسكندرية|Alejandría|Alexandria|Александрия|亚历山大',
  'EG Cairo': 'Cairo|Le Caire|القاهرة|El Cairo|Kairo|Каир|开罗',
  'ES Barcelona': 'Barcelona|Barcelone|برشلونة|Barcelona|Barcelona|Барселона|巴塞罗那',
  'ES Madrid': 'Madrid|Madrid|مدريد|Madrid|Madrid|Мадрид|马德里',
  'FR Paris': 'Paris|Paris|باريس|París|Paris|Париж|巴黎',
  'GB London': 'London|Londres|لندن|Londres|London|Лондон|伦敦',
  'GR Athens': 'Athens|Athènes|أثينا|Atenas|Athen|Афины|雅典',
  'IQ Baghdad': 'Baghdad|Bagdad|بغداد|Bagdad|Bagdad|Багдад|巴格达',
  'IT Milan': 'Milan|Milan|ميلانو|Milán|Mailand|Милан|米兰',
  'IT Rome': 'Rome|Rome|روما|Roma|Rom|Рим|罗马',
  'JO Amman': 'Amman|Amman|عمّان|Amán|Amman|Амман|安曼',
  'KW Kuwait City': 'Kuwait City|Koweït|مدينة الكويت|Ciudad de Kuwait|Kuwait-Stadt|Эль-Кувейт|科威特城',
  'LY Tripoli': 'Tripoli|Tripoli|طرابلس|Trípoli|Tripolis|Триполи|的黎波里',
  'MA Casablanca': 'Casablanca|Casablanca|الدار البيضاء|Casablanca|Casablanca|Касабланка|卡萨布兰卡',
  'MA Marrakesh': 'Marrakesh|Marrakech|مراكش|Marrakech|Marrakesch|Марракеш|马拉喀什',
  'MA Rabat': 'Rabat|Rabat|الرباط|Rabat|Rabat|Рабат|拉巴特',
  'MX Mexico City': 'Mexico City|Mexico|مدينة مكسيكو|Ciudad de México|Mexiko-Stadt|Мехико|墨西哥城',
  'OM Muscat': 'Muscat|Mascate|مسقط|Mascate|Maskat|Маскат|马斯喀特',
  'PL Warsaw': 'Warsaw|Varsovie|وارسو|Varsovia|Warschau|Варшава|华沙',
  'PT Lisbon': 'Lisbon|Lisbonne|لشبونة|Lisboa|Lissabon|Лиссабон|里斯本',
  'QA Doha': 'Doha|Doha|الدوحة|Doha|Doha|Доха|多哈',
  'RU Moscow': 'Moscow|Moscou|موسكو|Moscú|Moskau|Москва|莫斯科',
  'RU Saint Petersburg':
    'Saint Petersburg|Saint-Pétersbourg|سانت بطرسبرغ|San Petersburgo|Sankt Petersburg|Санкт-Петербург|圣彼得堡',
  'SA Jeddah': 'Jeddah|Djeddah|جدة|Yeda|Dschidda|Джидда|吉达',
  'SA Riyadh': 'Riyadh|Riyad|الرياض|Riad|Riad|Эр-Рияд|利雅得',
  'TN Al Marsá': 'La Marsa|La Marsa|المرسى|La Marsa|La Marsa|Ла-Марса|拉马尔萨',
  'TN Carthage': 'Carthage|Carthage|قرطاج|Cartago|Karthago|Карфаген|迦太基',
  'TN Sousse': 'Sousse|Sousse|سوسة|Susa|Sousse|Сус|苏塞',
  'TN Tunis': 'Tunis|Tunis|تونس|Túnez|Tunis|Тунис|突尼斯',
  'US New York City': 'New York|New York|نيويورك|Nueva York|New York|Нью-Йорк|纽约',
};

export type NamesByLocale = Partial<Record<Locale, string>>;

export function findTranslatedNames(country: string, name: string): NamesByLocale | undefined {
  const names = TRANSLATED_NAMES[`${country} ${name}`]?.split('|');
  return names && Object.fromEntries(LOCALES.map((locale, index) => [locale, names[index]]));
}
