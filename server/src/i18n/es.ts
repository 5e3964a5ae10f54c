import type { en } from './en';

export const es: typeof en = {
  deletedUser: 'Una cuenta eliminada',
  notifications: {
    order_requested: {
      title: 'Nuevo pedido de {{name}}',
      body: '{{quantity}} × {{listingName}} para el {{pickupWindow}}. ¿Puedes prepararlo?',
    },
    order_accepted: {
      title: '{{name}} aceptó tu pedido',
      body: 'Tendrás {{listingName}} el {{pickupWindow}}. En tu pedido ya puedes ver cómo llegar.',
    },
    order_declined: {
      title: '{{name}} no puede aceptar tu pedido',
      body: 'Tu solicitud de {{listingName}} fue rechazada. No tienes que pagar nada.',
    },
    order_cancelled: {
      title: 'Pedido cancelado',
      body: '{{name}} tuvo que cancelar tu pedido de {{listingName}}. No tienes que pagar nada.',
      body_chef: '{{name}} canceló {{quantity}} × {{listingName}} para el {{pickupWindow}}.',
      body_request_unanswered:
        '{{name}} no respondió a tiempo a tu solicitud de {{listingName}}. No tienes que pagar nada.',
      body_request_unanswered_chef: 'La solicitud de {{listingName}} que hizo {{name}} caducó sin respuesta.',
      body_pickup_point_revoked: 'El punto de recogida de {{listingName}} cerró y no se eligió otro a tiempo.',
      body_handoff_missing: 'No se registró la entrega de {{listingName}}, así que cerramos el pedido.',
      body_party_unavailable: 'El pedido de {{listingName}} ya no puede seguir adelante.',
      body_listing_removed: 'Se retiró el plato {{listingName}}, así que este pedido no puede seguir adelante.',
    },
    almost_ready: {
      title: 'Casi listo',
      body: '{{name}} está dando los últimos toques a tu pedido de {{listingName}}.',
    },
    order_ready: {
      title: 'Listo para recoger',
      body: '{{name}} ya tiene listo tu pedido de {{listingName}}.',
    },
    ready_time_changed: {
      title: 'Nueva hora prevista',
      body: '{{name}} cambió la hora a la que estará listo tu pedido de {{listingName}}: {{readyTime}}.',
    },
    pickup_window_changed: {
      title: 'Cambió tu hora de recogida',
      body: '{{name}} pasó la recogida de {{listingName}} al {{pickupWindow}}.',
    },
    pickup_point_changed: {
      title: 'Cambió tu punto de recogida',
      body: '{{name}} cambió el lugar de recogida de {{listingName}}. Revisa tu pedido antes de salir.',
    },
    pickup_point_revoked: {
      title: 'No salgas todavía',
      body: '{{name}} cerró el punto de recogida de {{listingName}}. Te avisaremos cuando haya uno nuevo.',
    },
    allergens_added: {
      title: 'Aviso de alérgenos en {{listingName}}',
      body: '{{name}} añadió {{allergens}} a los alérgenos de este plato después de tu pedido. Por favor, revísalo.',
      body_withdrawn: '{{name}} cambió los alérgenos de este plato después de tu pedido. Por favor, revísalo.',
    },
    pickup_reminder: {
      title: 'Se acerca tu recogida',
      body: '{{name}} te espera con {{listingName}} el {{pickupWindow}}.',
    },
    nearby: {
      title: 'Ya casi llegas',
      title_chef: '{{name}} está cerca',
      body: 'Avisa cuando llegues para que {{name}} sepa que estás ahí.',
      body_chef: 'Ve preparando {{quantity}} × {{listingName}} para la entrega.',
    },
    checked_in: {
      title: '{{name}} ya llegó',
      body: 'Viene a recoger {{quantity}} × {{listingName}}.',
    },
    handed_over: {
      title: '¡Buen provecho!',
      body: '{{name}} marcó como entregado tu pedido de {{listingName}}. Confirma que lo recogiste.',
    },
    no_show: {
      title: 'Pedido sin recoger',
      body: 'La hora de recogida de {{listingName}} pasó sin aviso de llegada, así que cerramos el pedido.',
      body_chef: '{{name}} no avisó de su llegada para recoger {{listingName}}, así que cerramos el pedido.',
    },
    message: {
      title: 'Mensaje de {{name}}',
      body: 'Tienes un mensaje nuevo en el chat sobre {{listingName}}.',
    },
    verification_approved: {
      title: 'Punto de recogida verificado',
      body: 'Los platos de «{{pickupLabel}}» ya muestran la insignia de ubicación verificada.',
    },
    verification_rejected: {
      title: 'No pudimos verificar tu punto de recogida',
      body: 'Abre «{{pickupLabel}}» para ver el motivo y enviar otra foto.',
    },
    listing_removed: {
      title: 'Se retiró un plato',
      body: 'El equipo de moderación retiró {{listingName}} tras una denuncia.',
    },
    followed_chef_update: {
      title: '{{name}} está cocinando',
      body: 'Hay nuevas horas de recogida para {{listingName}}. Echa un vistazo.',
    },
  },
  allergens: {
    celery: 'apio',
    gluten: 'gluten',
    crustaceans: 'crustáceos',
    eggs: 'huevo',
    fish: 'pescado',
    lupin: 'altramuces',
    milk: 'leche',
    molluscs: 'moluscos',
    mustard: 'mostaza',
    peanuts: 'cacahuetes',
    sesame: 'sésamo',
    soy: 'soja',
    sulphites: 'sulfitos',
    tree_nuts: 'frutos de cáscara',
  },
  signInMail: {
    subject: '{{code}} es tu código de Porchplate',
    heading: 'Tu código de acceso',
    body: 'Escribe este código en Porchplate para iniciar sesión.',
    note: 'Sirve una sola vez durante los próximos {{lifetimeMinutes}} minutos. Nunca te pediremos que lo compartas.',
    footer: '¿No pediste un código? Puedes ignorar este correo. Nadie puede entrar sin él.',
  },
  notificationMail: {
    note: 'Abre Porchplate para ver los detalles.',
    footer: 'Puedes elegir qué avisos te enviamos en Porchplate, en Perfil y luego Ajustes.',
  },
};
