import type { LegalTexts } from '../schemas.js';

export const fr: LegalTexts = {
  privacy: {
    title: 'Confidentialité',
    summary:
      'Nous ne vendons jamais vos données. Les enseignes ne voient que des totaux anonymes. Vous pouvez tout exporter ou supprimer depuis l’appli.',
    sections: [
      {
        heading: 'Ce que nous conservons',
        body: 'Votre e-mail, nom, pseudo, langue et pays, ainsi que votre quartier et votre tranche d’âge si vous les indiquez. Vos parties, réponses aux sondages, coupons, transferts, liste de courses, visites, signalements et les offres vues. Pour les partenaires, aussi l’enseigne, ses commerces, son catalogue, ses fichiers et ses factures. Aucun numéro de carte ne nous parvient.',
      },
      {
        heading: 'Pourquoi',
        body: 'Pour fournir le service que vous avez choisi : vous connecter, classer les offres, émettre et valider les coupons, facturer les partenaires. Nous les utilisons aussi pour empêcher la triche. Tout est chiffré pendant la transmission.',
      },
      {
        heading: 'Votre position',
        body: 'Si vous l’autorisez, votre position sert à trouver les offres proches. Nos serveurs ne la conservent pas, même dans leurs journaux. Vous pouvez aussi choisir une ville.',
      },
      {
        heading: 'Ce que voient les autres',
        body: 'Les enseignes voient des chiffres, jamais votre identité. Les groupes de moins de 10 personnes sont masqués. En caisse, le personnel ne voit que la récompense. Lors d’un transfert, l’expéditeur et le destinataire voient le nom et le pseudo de l’autre.',
      },
      {
        heading: 'Nos prestataires',
        body: 'Nos prestataires d’hébergement, d’e-mail et de notifications ne traitent les données que sur nos instructions. Apple intervient si vous vous connectez avec Apple, et un prestataire de paiement si vous ajoutez une carte en tant que partenaire.',
      },
      {
        heading: 'Durée de conservation',
        body: 'Jusqu’à la suppression de votre compte. Les utilisations de coupons, transferts et factures restent ensuite sans aucun lien avec vous. Une empreinte à clé de votre e-mail est gardée 24 heures après votre dernière partie, pour respecter la limite quotidienne, puis effacée.',
      },
      {
        heading: 'Vos droits',
        body: 'Dans « Profil », vous pouvez corriger vos informations, exporter vos données et supprimer votre compte. Vous pouvez aussi vous opposer à un traitement en nous écrivant, ou saisir votre autorité de protection des données.',
      },
    ],
  },
  rules: {
    title: 'Règlement des jeux',
    summary: 'Jeux gratuits et sans obligation d’achat. Un achat n’augmente pas vos chances.',
    sections: [
      {
        heading: 'Qui peut jouer',
        body: 'Toute personne de 18 ans ou plus, avec un seul compte Perkade, là où la loi autorise ces jeux. Chaque offre se joue une fois toutes les 24 heures.',
      },
      {
        heading: 'Qui organise',
        body: 'L’enseigne indiquée sur une offre en est l’organisatrice et finance les récompenses. Apple et Google ne parrainent pas ces jeux et n’y participent d’aucune manière.',
      },
      {
        heading: 'Comment gagner',
        body: 'Chaque offre affiche son défi, les chances, le stock restant, les dates et les commerces avant la partie. Notre serveur décide du résultat : le défi doit être réussi à temps, le tirage suit les chances annoncées et il doit rester un coupon.',
      },
      {
        heading: 'Votre coupon',
        body: 'Le coupon apparaît aussitôt dans l’onglet « Coupons ». Il s’utilise une fois, dans les commerces indiqués, avant son expiration et aux conditions affichées. Il n’est pas échangeable contre de l’argent. Il reste valable si l’offre se termine, sauf si l’enseigne ferme son compte.',
      },
      {
        heading: 'Offrir un coupon',
        body: 'Un coupon actif peut être offert une fois à un autre membre. Il garde sa date d’expiration et reçoit un nouveau code. La vente de coupons est interdite.',
      },
      {
        heading: 'Jeu loyal',
        body: 'Le jeu automatisé et les comptes multiples sont interdits. Les offres trompeuses, choquantes ou illégales sont retirées. Depuis la page d’une offre, vous pouvez la signaler ou masquer son enseigne.',
      },
    ],
  },
  deletion: {
    title: 'Supprimer votre compte',
    summary: 'Vous pouvez supprimer votre compte Perkade et ses données à tout moment, depuis l’appli.',
    sections: [
      {
        heading: 'Dans l’appli',
        body: 'Ouvrez « Profil », choisissez « Supprimer le compte » et confirmez deux fois. La suppression est immédiate et définitive. Pour garder une copie, choisissez d’abord « Exporter mes données ».',
      },
      {
        heading: 'Sans l’appli',
        body: 'Écrivez au contact ci-dessous depuis l’adresse e-mail de votre compte, et nous le supprimerons pour vous.',
      },
      {
        heading: 'Ce qui est supprimé',
        body: 'Votre profil, vos parties, votre liste, vos visites, vos fichiers et vos coupons non utilisés. Les coupons offerts restent valables. Si vous possédez une enseigne, ses campagnes s’arrêtent, ses commerces ferment et les coupons de ses clients sont annulés. Les frais impayés doivent d’abord être réglés.',
      },
      {
        heading: 'Ce qui reste',
        body: 'Des totaux anonymes, les utilisations de coupons, les transferts et les factures, sans lien avec vous. Une empreinte à clé de votre e-mail est gardée 24 heures après votre dernière partie, puis effacée.',
      },
    ],
  },
  operatorHeading: 'Exploitant et contact',
};
