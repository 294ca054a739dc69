export const signature = {
  title: 'Signature',
  pad: 'Signature pad',
  clear: 'Clear',
  hint: 'Sign with your finger to approve',
  imageOf: 'Signature of {{name}}',
  errors: {
    signature_required: 'This approval needs your signature.',
    signature_invalid: 'The signature could not be used. Clear it and sign again.',
  },
};
