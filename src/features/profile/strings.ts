export const en = {
  setup: {
    title: 'Welcome, neighbour',
    message: 'Tell the people you order from, or cook for, what to call you.',
    submit: 'Continue',
  },
  edit: { title: 'Edit profile', saved: 'Profile saved' },
  form: {
    displayName: 'Display name',
    displayNameHint: 'A first name is enough.',
    isChef: 'I cook',
    isChefDescription: 'List dishes for neighbours to collect.',
    stopCookingWarning: 'Your dishes will be unpublished. You can publish them again later.',
    hasOpenOrders: 'You still have open orders. Finish or cancel them before you stop cooking.',
    bio: 'About your cooking',
    bioPlaceholder: 'What you cook, and where you learned it',
    paymentMethods: 'Payments you take at pickup',
  },
  figures: {
    memberSince: 'joined',
    activeOrders_one: 'active order',
    activeOrders_other: 'active orders',
    rating: 'rating',
  },
  mode: { customer: 'Ordering', chef: 'Cooking' },
  startCooking: {
    title: 'Cook for your street',
    message: 'List a dish and choose where and when it is collected.',
    action: 'Start cooking',
  },
  rows: {
    edit: 'Edit profile',
    publicProfile: 'My public profile',
    followedChefs: 'Followed chefs',
    moderation: 'Moderation',
    settings: 'Settings',
    about: 'About Porchplate',
  },
  signOut: {
    title: 'Sign out?',
    message: 'Your orders and pickup codes will leave this phone until you sign in again.',
  },
};

export const es: typeof en = {
  setup: {
    title: 'Te damos la bienvenida',
    message: 'Diles cómo te llamas a quienes cocinan para ti, o a quienes te hacen pedidos.',
    submit: 'Continuar',
  },
  edit: { title: 'Editar perfil', saved: 'Perfil guardado' },
  form: {
    displayName: 'Nombre visible',
    displayNameHint: 'Con tu nombre de pila basta.',
    isChef: 'Yo cocino',
    isChefDescription: 'Publica platos para que tus vecinos los recojan.',
    stopCookingWarning: 'Tus platos dejarán de estar publicados. Podrás volver a publicarlos.',
    hasOpenOrders: 'Aún tienes pedidos abiertos. Termínalos o cancélalos antes de dejar de cocinar.',
    bio: 'Sobre tu cocina',
    bioPlaceholder: 'Qué cocinas y dónde lo aprendiste',
    paymentMethods: 'Pagos que aceptas en la recogida',
  },
  figures: {
    memberSince: 'año de alta',
    activeOrders_one: 'pedido activo',
    activeOrders_other: 'pedidos activos',
    rating: 'valoración',
  },
  mode: { customer: 'Pedir', chef: 'Cocinar' },
  startCooking: {
    title: 'Cocina para tu barrio',
    message: 'Publica un plato y elige dónde y cuándo se recoge.',
    action: 'Empezar a cocinar',
  },
  rows: {
    edit: 'Editar perfil',
    publicProfile: 'Mi perfil público',
    followedChefs: 'Chefs que sigo',
    moderation: 'Moderación',
    settings: 'Ajustes',
    about: 'Acerca de Porchplate',
  },
  signOut: {
    title: '¿Cerrar sesión?',
    message: 'Tus pedidos y códigos de recogida se borrarán de este teléfono hasta que vuelvas a entrar.',
  },
};
