export const en = {
  title: 'Inbox',
  markAllRead: 'Mark all read',
  unread: 'Unread',
  empty: {
    title: 'All quiet',
    message: 'News about your orders, messages and the chefs you follow will land here.',
    findDish: 'Find a dish',
    viewDishes: 'View my dishes',
  },
};

export const es: typeof en = {
  title: 'Avisos',
  markAllRead: 'Marcar leídos',
  unread: 'Sin leer',
  empty: {
    title: 'Todo tranquilo',
    message: 'Aquí verás las novedades de tus pedidos, tus mensajes y los chefs que sigues.',
    findDish: 'Buscar un plato',
    viewDishes: 'Ver mis platos',
  },
};
