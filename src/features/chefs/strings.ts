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
    reportComment: "Report {{name}}'s comment",
    unavailable: {
      title: "This profile isn't available",
      message: 'The chef may have stopped cooking on Porchplate.',
      action: 'Go back',
    },
  },
  followed: {
    title: 'Followed chefs',
    listingCount_one: '{{count}} dish now',
    listingCount_other: '{{count}} dishes now',
    noListings: 'No dishes now',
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
    reportComment: 'Denunciar el comentario de {{name}}',
    unavailable: {
      title: 'Este perfil no está disponible',
      message: 'Puede que haya dejado de cocinar en Porchplate.',
      action: 'Volver',
    },
  },
  followed: {
    title: 'Chefs que sigo',
    listingCount_one: '{{count}} plato ahora',
    listingCount_other: '{{count}} platos ahora',
    noListings: 'Sin platos',
    empty: {
      title: 'Aún no sigues a nadie',
      message: 'Sigue a quien te guste y entérate de sus platos nuevos, como mucho una vez al día.',
      action: 'Buscar un plato',
    },
  },
};
