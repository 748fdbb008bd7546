import type { auditTrail as english } from '../en/auditTrail';

export const auditTrail: typeof english = {
  title: 'Historique du passage',
  automatic: 'Tournelle',
  receivedLater: 'Reçu {{time}}',
  created: 'Prévu le {{slot}}, avec {{name}}',
  deleted: 'Retiré du planning',
  moved: 'Déplacé : {{newSlot}} au lieu {{oldSlot, prependDe}}',
  reassigned: 'Confié à {{newName}} au lieu {{oldName, prependDe}}',
  durationChanged: 'Durée modifiée : {{duration}}',
  careChanged: 'Soins modifiés : {{care}}',
  exported: 'Confirmé par le logiciel du cabinet',
  amended: 'À renvoyer au logiciel du cabinet',
  reopened: 'Rouvert',
  lateEntry: 'Fait, en saisie tardive',
  status: {
    planned: 'Remis à faire',
    inProgress: 'Démarré',
    done: 'Terminé',
    missed: 'Marqué comme manqué',
    cancelled: 'Annulé',
  },
};
