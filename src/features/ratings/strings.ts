export const en = {
  title: 'Rate your order',
  source: 'From {{name}} · {{day}}',
  question: 'How was it?',
  starsRequired: 'Choose 1 to 5 stars.',
  stars_one: '{{count}} star',
  stars_other: '{{count}} stars',
  verdicts: {
    poor: 'Disappointing',
    fair: 'Could be better',
    good: 'Good',
    veryGood: 'Really good',
    excellent: 'Loved it',
  },
  comment: {
    label: 'Comment',
    placeholder: 'Taste, portion, how the pickup went…',
    hint: "It shows on {{name}}'s profile with your name. You can't edit it later.",
  },
  problem: {
    message: 'Was it unsafe, or not as described? Moderators read reports, not ratings.',
    action: 'Report a problem',
  },
  submit: 'Send rating',
  thanks: { title: 'Thanks for rating', message: 'It helps your neighbours choose.' },
};

export const es: typeof en = {
  title: 'Valora tu pedido',
  source: 'De {{name}} · {{day}}',
  question: '¿Qué tal estaba?',
  starsRequired: 'Elige de 1 a 5 estrellas.',
  stars_one: '{{count}} estrella',
  stars_other: '{{count}} estrellas',
  verdicts: { poor: 'Decepcionante', fair: 'Mejorable', good: 'Bien', veryGood: 'Muy bien', excellent: 'Me encantó' },
  comment: {
    label: 'Comentario',
    placeholder: 'El sabor, la ración, cómo fue la recogida…',
    hint: 'Aparece en el perfil de {{name}} con tu nombre. No podrás editarlo.',
  },
  problem: {
    message: '¿Estaba en mal estado o no era lo descrito? Moderación lee las denuncias, no las valoraciones.',
    action: 'Denunciar un problema',
  },
  submit: 'Enviar valoración',
  thanks: { title: 'Gracias por tu valoración', message: 'Ayuda a tus vecinos a elegir.' },
};
