import type { LegalTexts } from '../schemas.js';

export const es: LegalTexts = {
  privacy: {
    title: 'Aviso de privacidad',
    summary:
      'Nunca vendemos tus datos. Las marcas solo ven totales anónimos. Puedes exportarlo o borrarlo todo desde la app.',
    sections: [
      {
        heading: 'Qué guardamos',
        body: 'Tu correo, nombre, alias, idioma y país, y tu zona y franja de edad si las indicas. Tus partidas, respuestas a encuestas, cupones, transferencias, lista de la compra, visitas, denuncias y las ofertas que has visto. De los socios, también la marca, sus tiendas, catálogo, archivos y facturas. Los números de tarjeta nunca nos llegan.',
      },
      {
        heading: 'Para qué',
        body: 'Para prestar el servicio en el que te registraste: iniciar tu sesión, ordenar ofertas, emitir y canjear cupones y facturar a los socios. También para evitar trampas. Todo viaja cifrado.',
      },
      {
        heading: 'Tu ubicación',
        body: 'Si lo permites, tu ubicación sirve para buscar ofertas cercanas. Nuestros servidores no la guardan ni la registran. También puedes elegir una ciudad.',
      },
      {
        heading: 'Qué ven los demás',
        body: 'Las marcas ven cifras, nunca quién eres. Los grupos de menos de 10 personas se ocultan. En caja solo ven el premio. Al transferir un cupón, quien lo envía y quien lo recibe ven el nombre y el alias del otro.',
      },
      {
        heading: 'Quién nos ayuda',
        body: 'Nuestros proveedores de alojamiento, correo y notificaciones tratan los datos solo según nuestras instrucciones. Apple interviene si entras con Apple, y un proveedor de pagos si añades una tarjeta como socio.',
      },
      {
        heading: 'Durante cuánto tiempo',
        body: 'Hasta que elimines tu cuenta. Después, los canjes, las transferencias y las facturas quedan sin ningún vínculo contigo. Una huella con clave de tu correo se conserva 24 horas tras tu última partida, para mantener el límite diario, y luego se borra.',
      },
      {
        heading: 'Tus derechos',
        body: 'En Perfil puedes corregir tus datos, exportarlos y eliminar tu cuenta. También puedes oponerte a un uso de tus datos escribiéndonos, o reclamar ante tu autoridad de protección de datos.',
      },
    ],
  },
  rules: {
    title: 'Bases de los juegos',
    summary: 'Jugar es gratis. No hace falta comprar, y comprar no mejora tus probabilidades.',
    sections: [
      {
        heading: 'Quién puede jugar',
        body: 'Cualquier persona de 18 años o más con una sola cuenta de Perkade, donde la ley permita estos juegos. Cada oferta se juega una vez cada 24 horas.',
      },
      {
        heading: 'Quién organiza',
        body: 'La marca que figura en la oferta es su promotora y financia los premios. Apple y Google no son patrocinadores ni participan de ningún modo.',
      },
      {
        heading: 'Cómo se gana',
        body: 'Antes de jugar, cada oferta muestra su reto, probabilidades, existencias, fechas y tiendas. Nuestro servidor decide el resultado: completas el reto a tiempo, se sortea con la probabilidad indicada y debe quedar algún cupón.',
      },
      {
        heading: 'Tu cupón',
        body: 'El cupón llega a tu cartera al instante. Se usa una vez, en las tiendas indicadas, antes de que caduque y con las condiciones mostradas. No se cambia por dinero. Sigue siendo válido si la oferta termina, salvo que la marca cierre su cuenta.',
      },
      {
        heading: 'Regalar un cupón',
        body: 'Un cupón activo se puede transferir una vez a otro miembro. Mantiene su caducidad y recibe un código nuevo. No se permite vender cupones.',
      },
      {
        heading: 'Juego limpio',
        body: 'No se permiten el juego automatizado ni las cuentas múltiples. Las ofertas engañosas, ofensivas o ilegales se retiran. Desde la página de una oferta puedes denunciarla u ocultar su marca.',
      },
    ],
  },
  deletion: {
    title: 'Eliminar tu cuenta',
    summary: 'Puedes eliminar tu cuenta de Perkade y sus datos cuando quieras, desde la app.',
    sections: [
      {
        heading: 'En la app',
        body: 'Abre Perfil, elige Eliminar cuenta y confirma dos veces. La eliminación es inmediata y definitiva. Para guardar una copia, elige antes Exportar mis datos.',
      },
      {
        heading: 'Sin la app',
        body: 'Escribe al contacto de abajo desde el correo de tu cuenta y la eliminaremos por ti.',
      },
      {
        heading: 'Qué se elimina',
        body: 'Tu perfil, partidas, lista, visitas, archivos y cupones sin usar. Los cupones que regalaste siguen siendo válidos. Si tienes una marca, sus campañas terminan, sus tiendas cierran y los cupones de sus clientes se anulan. Antes hay que pagar las comisiones pendientes.',
      },
      {
        heading: 'Qué queda',
        body: 'Totales anónimos, canjes, transferencias y facturas, sin vínculo contigo. Una huella con clave de tu correo se conserva 24 horas tras tu última partida y luego se borra.',
      },
    ],
  },
  operatorHeading: 'Responsable y contacto',
};
