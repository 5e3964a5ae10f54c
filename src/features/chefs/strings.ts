export const en = {
  follow: {
    label: 'Follow',
    followedLabel: 'Following',
    followName: 'Follow {{name}}',
    unfollowName: 'Following {{name}}. Stop following',
    confirmation: "You'll hear when {{name}} adds a dish or a pickup time.",
  },
  payments: {
    title: 'Pay at pickup',
    unstated: 'Agree how to pay in the chat once your order is accepted.',
  },
  profile: {
    title: 'Chef',
    noRating: 'Not enough ratings yet',
    listings: 'On the menu',
    noListings: 'Nothing on the menu right now.',
    comments: 'What people say',
    noComments: 'No comments yet.',
    stars: '{{stars}} out of 5 stars',
    reportComment: "Report {{name}}'s comment",
    unavailable: {
      title: "This profile isn't available",
      message: 'The chef may have stopped cooking on Porchplate.',
      action: 'Go back',
    },
  },
  followed: {
    title: 'Chefs you follow',
    listingCount_one: '{{count}} dish on the menu',
    listingCount_other: '{{count}} dishes on the menu',
    noListings: 'Nothing on the menu',
    empty: {
      title: 'No chefs followed yet',
      message: 'Follow a chef you like and hear about their new dishes, at most once a day.',
      action: 'Find a dish',
    },
  },
};

export const es: typeof en = {
  follow: {
    label: 'Seguir',
    followedLabel: 'Siguiendo',
    followName: 'Seguir a {{name}}',
    unfollowName: 'Siguiendo a {{name}}. Dejar de seguir',
    confirmation: 'Te avisaremos cuando {{name}} añada un plato o un horario.',
  },
  payments: {
    title: 'Pago al recoger',
    unstated: 'Acuerda la forma de pago en el chat cuando acepten tu pedido.',
  },
  profile: {
    title: 'Chef',
    noRating: 'Aún no hay suficientes valoraciones',
    listings: 'En el menú',
    noListings: 'Ahora mismo no hay nada en el menú.',
    comments: 'Lo que dice la gente',
    noComments: 'Aún no hay comentarios.',
    stars: '{{stars}} de 5 estrellas',
    reportComment: 'Denunciar el comentario de {{name}}',
    unavailable: {
      title: 'Este perfil no está disponible',
      message: 'Puede que haya dejado de cocinar en Porchplate.',
      action: 'Volver',
    },
  },
  followed: {
    title: 'Chefs que sigues',
    listingCount_one: '{{count}} plato en el menú',
    listingCount_other: '{{count}} platos en el menú',
    noListings: 'Nada en el menú',
    empty: {
      title: 'Aún no sigues a nadie',
      message: 'Sigue a quien te guste y entérate de sus platos nuevos, como mucho una vez al día.',
      action: 'Buscar un plato',
    },
  },
};
