export function photoForm(bytes) {
  const form = new FormData();
  form.append('image', new Blob([bytes], { type: 'image/jpeg' }), 'card.jpg');
  return form;
}
