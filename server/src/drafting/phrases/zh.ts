import type { Phrases } from './phrases.js';

// Chinese typography puts a space between a Han character and a name in another script.
const padNameStart = (name: string) => (/^\p{Script=Han}/u.test(name) ? name : ` ${name}`);
const padNameEnd = (name: string) => (/\p{Script=Han}$/u.test(name) ? name : `${name} `);
const padName = (name: string) => padNameStart(padNameEnd(name));

export const chinesePhrases: Phrases = {
  formats: {
    fortune: {
      hooks: ['转一转，赢好礼', '试试手气', '今日幸运转盘'],
      instructions: '每天转一次，看看指针停在哪里。',
    },
    reveal: {
      hooks: ['刮一刮，赢好礼', '涂层下面是什么', '你的幸运卡'],
      instructions: '刮开今天的卡片，看看藏着什么。',
    },
    tap: {
      hooks: ['点一点，赢好礼', '手速大比拼', '和时间赛跑'],
      instructions: '在倒计时结束前达到目标次数。',
    },
    watch: {
      hooks: ['看视频，赢好礼', '幕后故事', '点开就有礼'],
      instructions: '观看我们的短视频，边看边答。',
    },
    quiz: { hooks: ['你有多了解我们', '快问快答', '熟客挑战'], instructions: '回答几个关于我们的问题。' },
    survey: {
      hooks: ['说说你的看法', '帮我们做得更好', '听听你的意见'],
      instructions: '回答三个小问题，优惠券就是你的。',
    },
    social: {
      hooks: ['破解暗号', '对上暗号', '寻找神秘暗号'],
      instructions: '找到我们的暗号并输入，你有三次机会。',
    },
    market: {
      hooks: ['进店逛一逛', '边逛边赢', '店里的招牌'],
      instructions: '打开目录里的几件商品，优惠券就是你的。',
    },
    puzzle: { hooks: ['拼出好礼', '九块拼图', '拼图挑战'], instructions: '在时间结束前把图片拼好。' },
  },
  title: (hook, reward) => `${hook}：${reward}`,
  percentOffPurchase: (percent) => `全单立减 ${percent}%`,
  percentOffItem: (percent, item) => `${padNameEnd(item)}立减 ${percent}%`,
  freeItem: (item) => `免费送${padNameStart(item)}`,
  usualPrice: (brand, item, price) => `${padNameEnd(brand)}的“${item}”原价 ${price}。`,
  validAt: (brand) => `请在${padName(brand)}出示优惠券。`,
  secretCodeHint: '暗号就在我们最新的帖子里，收银台也能找到。',
  categoryNames: { restaurant: '餐厅', cafe: '咖啡馆', boutique: '精品店', beauty: '美容院', retail: '商店' },
  quiz: {
    price: (store, item) => `${padNameEnd(store)}的“${item}”多少钱？`,
    section: (item) => `“${item}”在我们目录的哪个分类里？`,
    cheapest: (store) => `在${padNameStart(store)}，以下哪一样最便宜？`,
    opening: (store) => `${padNameEnd(store)}周一几点开门？`,
    storeCount: (brand) => `${padNameEnd(brand)}在 Perkade 上有几家门店？`,
    category: (brand) => `${padNameEnd(brand)}是什么类型的店？`,
  },
  survey: {
    rating: (brand) => `你给${padName(brand)}打几分？`,
    favourite: '以下哪一样最吸引你？',
    frequency: { text: '你多久来一次？', choices: ['每周', '每月', '偶尔', '还没来过'] },
    byCategory: {
      restaurant: { text: '你喜欢什么时候外出用餐？', choices: ['午餐', '晚餐', '周末'] },
      cafe: { text: '你通常什么时候来喝一杯？', choices: ['上午', '下午', '晚上'] },
      boutique: { text: '买衣服时你最看重什么？', choices: ['款式', '品质', '价格'] },
      beauty: { text: '你希望预约什么时间？', choices: ['工作日上午', '下班后', '周末'] },
      retail: { text: '购物时你最看重什么？', choices: ['价格实惠', '品类齐全', '结账快捷'] },
    },
  },
  explanation: ({ plays, percent, wins, redemptions, cost }) =>
    `预计约有 ${plays} 次参与，按 ${percent}% 的中奖率，将送出 ${wins} 张券、核销 ${redemptions} 张，服务费约 ${cost}。`,
};
