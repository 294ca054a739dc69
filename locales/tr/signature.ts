import type { signature as english } from '../en/signature';

export const signature: typeof english = {
  title: 'İmza',
  pad: 'İmza alanı',
  clear: 'Temizle',
  hint: 'Onaylamak için parmağınızla imzalayın',
  imageOf: 'İmza: {{name}}',
  errors: {
    signature_required: 'Bu onay için imzanız gerekiyor.',
    signature_invalid: 'İmza kullanılamadı. Temizleyip yeniden imzalayın.',
  },
};
