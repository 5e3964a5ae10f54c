export const en = {
  tagline: 'Home cooking, a short walk away',
  signIn: {
    title: 'Sign in or join',
    message: "We'll e-mail you a 6-digit code. No password needed.",
    emailLabel: 'E-mail',
    emailPlaceholder: 'name@example.com',
    submit: 'Send code',
    sessionExpired: 'Your session has ended. Sign in again to carry on.',
    agreement: 'By continuing you accept our terms and privacy policy.',
  },
  code: {
    header: 'Sign in',
    title: 'Check your inbox',
    message: 'Enter the 6-digit code we sent to {{email}}. It works for 10 minutes.',
    label: '6-digit code',
    submit: 'Continue',
    resend: 'Send a new code',
    resendCountdown: 'New code in {{count}} s',
    resent: 'We sent you a new code.',
  },
  links: { terms: 'Terms', privacy: 'Privacy', support: 'Support' },
  signOut: 'Sign out',
};

export const es: typeof en = {
  tagline: 'Comida casera a un paseo de ti',
  signIn: {
    title: 'Entra o regístrate',
    message: 'Te enviaremos un código de 6 dígitos por correo. Sin contraseñas.',
    emailLabel: 'Correo electrónico',
    emailPlaceholder: 'nombre@ejemplo.com',
    submit: 'Enviar código',
    sessionExpired: 'Tu sesión ha terminado. Vuelve a entrar para continuar.',
    agreement: 'Al continuar aceptas nuestras condiciones y la política de privacidad.',
  },
  code: {
    header: 'Iniciar sesión',
    title: 'Mira tu correo',
    message: 'Escribe el código de 6 dígitos que enviamos a {{email}}. Vale durante 10 minutos.',
    label: 'Código de 6 dígitos',
    submit: 'Continuar',
    resend: 'Enviar otro código',
    resendCountdown: 'Otro código en {{count}} s',
    resent: 'Te hemos enviado otro código.',
  },
  links: { terms: 'Condiciones', privacy: 'Privacidad', support: 'Ayuda' },
  signOut: 'Cerrar sesión',
};
