import { composeMail } from '../mail/compose.js';
import type { Mail } from '../mail/mailer.js';
import type { Locale } from '../text/locales.js';

interface InvitationNames {
  brandName: string;
  storeName: string;
}

const MESSAGES: Record<Locale, (names: InvitationNames) => { subject: string; paragraphs: string[] }> = {
  en: ({ brandName, storeName }) => ({
    subject: `Join the ${brandName} team on Perkade`,
    paragraphs: [
      `${brandName} has added you to the staff of ${storeName}, so you can redeem customers’ coupons at the counter.`,
      'Install Perkade, sign in with this email address, then open Profile and switch to Partner mode.',
      'If you don’t work there, you can ignore this email.',
    ],
  }),
  fr: ({ brandName, storeName }) => ({
    subject: `Rejoignez l’équipe ${brandName} sur Perkade`,
    paragraphs: [
      `${brandName} vous invite dans l’équipe du commerce « ${storeName} » pour valider les coupons des clients en caisse.`,
      'Installez Perkade, connectez-vous avec cette adresse e-mail, puis ouvrez « Profil » et passez en mode partenaire.',
      'Si vous n’y travaillez pas, ignorez simplement cet e-mail.',
    ],
  }),
  ar: ({ brandName, storeName }) => ({
    subject: `انضم إلى فريق ${brandName} على Perkade`,
    paragraphs: [
      `أضافتك علامة ${brandName} إلى فريق فرع ${storeName} لتتمكن من قبول قسائم الزبائن عند الدفع.`,
      'ثبّت تطبيق Perkade وسجّل الدخول بهذا البريد، ثم افتح «حسابي» وانتقل إلى وضع الشريك.',
      'إذا كنت لا تعمل هناك فيمكنك تجاهل هذه الرسالة.',
    ],
  }),
  es: ({ brandName, storeName }) => ({
    subject: `Únete al equipo de ${brandName} en Perkade`,
    paragraphs: [
      `${brandName} te ha añadido al equipo de ${storeName} para que canjees los cupones de los clientes en caja.`,
      'Instala Perkade, inicia sesión con este correo, abre Perfil y cambia al modo socio.',
      'Si no trabajas allí, puedes ignorar este correo.',
    ],
  }),
  de: ({ brandName, storeName }) => ({
    subject: `Komm ins Team von ${brandName} auf Perkade`,
    paragraphs: [
      `${brandName} hat dich zum Team der Filiale ${storeName} hinzugefügt. Du kannst jetzt Coupons an der Kasse einlösen.`,
      'Installiere Perkade, melde dich mit dieser E-Mail-Adresse an und wechsle im Profil in den Partnermodus.',
      'Falls du dort nicht arbeitest, kannst du diese E-Mail ignorieren.',
    ],
  }),
  ru: ({ brandName, storeName }) => ({
    subject: `Приглашение в команду «${brandName}» в Perkade`,
    paragraphs: [
      `Вас добавили в команду «${brandName}», точка «${storeName}». Теперь вы можете погашать купоны на кассе.`,
      'Установите Perkade, войдите с этим адресом, откройте «Профиль» и включите режим партнёра.',
      'Если вы там не работаете, просто не обращайте внимания на это письмо.',
    ],
  }),
  zh: ({ brandName, storeName }) => ({
    subject: `邀请你在 Perkade 加入 ${brandName} 团队`,
    paragraphs: [
      `${brandName} 已将你添加为“${storeName}”的店员，你可以在收银台核销顾客的优惠券。`,
      '请安装 Perkade，用此邮箱登录，然后在“我的”中切换到商家模式。',
      '如果你不在该店工作，请忽略此邮件。',
    ],
  }),
};

export function composeInvitationMail(to: string, locale: Locale, names: InvitationNames): Mail {
  return composeMail({ to, locale, ...MESSAGES[locale](names) });
}
