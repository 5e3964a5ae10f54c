export const en = {
  title: 'Hand over',
  code: 'Pickup code',
  amount: 'To collect',
  instruction: 'Check the code and take a photo of the dish. {{name}} sees the photo and confirms.',
  photo: 'Handoff photo',
  submit: 'Handed over',
  done: 'Handed over to {{name}}',
  unavailable: {
    title: 'Nothing to hand over',
    message: 'Only an order that is ready can be handed over. This one is now: {{status}}.',
    action: 'Go back',
  },
};

export const es: typeof en = {
  title: 'Entregar',
  code: 'Código de recogida',
  amount: 'Por cobrar',
  instruction: 'Comprueba el código y haz una foto del plato. {{name}} verá la foto y confirmará.',
  photo: 'Foto de la entrega',
  submit: 'Entregado',
  done: 'Entregado a {{name}}',
  unavailable: {
    title: 'Nada que entregar',
    message: 'Solo se puede entregar un pedido que está listo. Estado actual: {{status}}.',
    action: 'Volver',
  },
};
