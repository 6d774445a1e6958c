import { composeMail } from '../mail/compose.js';
import type { Mail } from '../mail/mailer.js';
import type { Locale } from '../text/locales.js';

const MESSAGES: Record<Locale, { subject: (code: string) => string; paragraphs: string[] }> = {
  en: {
    subject: (code) => `${code} is your Perkade code`,
    paragraphs: [
      'Enter this code in the app to sign in. It is valid for 10 minutes.',
      'If you did not ask for it, you can ignore this email.',
    ],
  },
  fr: {
    subject: (code) => `${code} est votre code Perkade`,
    paragraphs: [
      'Saisissez ce code dans l’application pour vous connecter. Il est valable 10 minutes.',
      'Si vous ne l’avez pas demandé, ignorez simplement cet e-mail.',
    ],
  },
  ar: {
    subject: (code) => `رمزك في Perkade هو ${code}`,
    paragraphs: [
      'أدخل هذا الرمز في التطبيق لتسجيل الدخول. الرمز صالح لمدة 10 دقائق.',
      'إذا لم تطلب هذا الرمز فيمكنك تجاهل هذه الرسالة.',
    ],
  },
  es: {
    subject: (code) => `${code} es tu código de Perkade`,
    paragraphs: [
      'Escribe este código en la app para iniciar sesión. Es válido durante 10 minutos.',
      'Si no lo has pedido, puedes ignorar este correo.',
    ],
  },
  de: {
    subject: (code) => `${code} ist dein Perkade-Code`,
    paragraphs: [
      'Gib diesen Code in der App ein, um dich anzumelden. Er ist 10 Minuten gültig.',
      'Falls du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.',
    ],
  },
  ru: {
    subject: (code) => `${code} — ваш код Perkade`,
    paragraphs: [
      'Введите этот код в приложении, чтобы войти. Он действует 10 минут.',
      'Если вы не запрашивали код, просто не обращайте внимания на это письмо.',
    ],
  },
  zh: {
    subject: (code) => `${code} 是你的 Perkade 验证码`,
    paragraphs: ['请在应用中输入此验证码完成登录，10 分钟内有效。', '如果这不是你本人的操作，请忽略此邮件。'],
  },
};

export function composeCodeMail(to: string, locale: Locale, code: string): Mail {
  const { subject, paragraphs } = MESSAGES[locale];
  return composeMail({ to, locale, subject: subject(code), code, paragraphs });
}
