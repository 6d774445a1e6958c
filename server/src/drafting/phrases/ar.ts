import type { Phrases } from './phrases.js';

export const arabicPhrases: Phrases = {
  formats: {
    fortune: {
      hooks: ['أدر العجلة واربح', 'جرّب حظك', 'عجلة اليوم'],
      instructions: 'أدر العجلة مرة كل يوم وشاهد أين تتوقف.',
    },
    reveal: {
      hooks: ['اكشط واربح', 'ماذا تخفي البطاقة؟', 'بطاقة حظك'],
      instructions: 'اكشط بطاقة اليوم لتكتشف ما تخفيه.',
    },
    tap: { hooks: ['انقر واربح', 'أسرع الأصابع', 'سابق الوقت'], instructions: 'حقّق الهدف قبل انتهاء الوقت.' },
    watch: {
      hooks: ['شاهد واربح', 'خلف الكواليس', 'شغّل الفيديو'],
      instructions: 'شاهد الفيديو القصير وأجب أثناء المشاهدة.',
    },
    quiz: {
      hooks: ['هل تعرفنا جيدًا؟', 'مسابقة سريعة', 'مسابقة الزبائن الأوفياء'],
      instructions: 'أجب عن بضعة أسئلة عنّا.',
    },
    survey: {
      hooks: ['رأيك يهمنا', 'ساعدنا لنكون أفضل', 'الكلمة لك'],
      instructions: 'أجب عن ثلاثة أسئلة سريعة والقسيمة لك.',
    },
    social: {
      hooks: ['اكتشف الرمز', 'الرمز السري', 'ابحث عن رمزنا'],
      instructions: 'اعثر على رمزنا السري وأدخله. لديك ثلاث محاولات.',
    },
    market: {
      hooks: ['تجوّل عندنا', 'تصفّح واربح', 'تعرّف على مفضلاتنا'],
      instructions: 'افتح بعض أصنافنا والقسيمة لك.',
    },
    puzzle: {
      hooks: ['ركّب الصورة', 'تسع قطع فقط', 'حلّ الأحجية واربح'],
      instructions: 'أعد ترتيب الصورة قبل انتهاء الوقت.',
    },
  },
  title: (hook, reward) => `${hook} – ${reward}`,
  percentOffPurchase: (percent) => `خصم ${percent}% على مشترياتك`,
  percentOffItem: (percent, item) => `خصم ${percent}% على ${item}`,
  freeItem: (item) => `${item} مجانًا`,
  usualPrice: (brand, item, price) => `السعر المعتاد لـ«${item}» لدى ${brand} هو ${price}.`,
  validAt: (brand) => `اعرض قسيمتك لدى ${brand}.`,
  secretCodeHint: 'ابحث عن الرمز في آخر منشور لنا أو عند الصندوق.',
  categoryNames: {
    restaurant: 'مطعم',
    cafe: 'مقهى',
    boutique: 'بوتيك',
    beauty: 'صالون تجميل',
    retail: 'متجر',
  },
  quiz: {
    price: (store, item) => `ما سعر «${item}» في ${store}؟`,
    section: (item) => `في أي قسم من كتالوجنا تجد «${item}»؟`,
    cheapest: (store) => `أيّ مما يلي هو الأرخص في ${store}؟`,
    opening: (store) => `متى يفتح ${store} يوم الاثنين؟`,
    storeCount: (brand) => `كم فرعًا لدى ${brand} على Perkade؟`,
    category: (brand) => `ما نشاط ${brand}؟`,
  },
  survey: {
    rating: (brand) => `ما تقييمك لعلامة ${brand}؟`,
    favourite: 'أيّ مما يلي يعجبك أكثر؟',
    frequency: { text: 'كم مرة تزورنا؟', choices: ['كل أسبوع', 'كل شهر', 'من حين لآخر', 'لم أزركم بعد'] },
    byCategory: {
      restaurant: {
        text: 'متى تفضّل تناول الطعام خارج البيت؟',
        choices: ['وقت الغداء', 'وقت العشاء', 'في عطلة الأسبوع'],
      },
      cafe: { text: 'متى تأخذ استراحة القهوة عادةً؟', choices: ['صباحًا', 'بعد الظهر', 'مساءً'] },
      boutique: { text: 'ما الأهم لديك عند شراء الملابس؟', choices: ['الأناقة', 'الجودة', 'السعر'] },
      beauty: { text: 'متى تفضّل حجز موعدك؟', choices: ['صباح أيام العمل', 'بعد العمل', 'في عطلة الأسبوع'] },
      retail: {
        text: 'ما الأهم لديك عند التسوّق؟',
        choices: ['الأسعار المنخفضة', 'تنوّع الأصناف', 'سرعة الدفع'],
      },
    },
  },
  explanation: ({ plays, percent, wins, redemptions, cost }) =>
    `باحتمال فوز ${percent}% نتوقع أن يبلغ عدد المشاركات نحو ${plays}، ومرات الفوز ${wins}، والقسائم المستخدمة ${redemptions}، والرسوم ${cost}.`,
};
