export const en = {
  title: 'Hand over',
  code: 'Ask for this pickup code',
  amount: 'To collect',
  instruction: 'Take a photo of the dish as you hand it over. Only you and {{name}} see it.',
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
  code: 'Pide este código de recogida',
  amount: 'Por cobrar',
  instruction: 'Haz una foto del plato al entregarlo. Solo la veis tú y {{name}}.',
  photo: 'Foto de la entrega',
  submit: 'Entregado',
  done: 'Entregado a {{name}}',
  unavailable: {
    title: 'Nada que entregar',
    message: 'Solo se puede entregar un pedido que está listo. Estado actual: {{status}}.',
    action: 'Volver',
  },
};
