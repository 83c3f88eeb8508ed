// Reports an oversized file before it is uploaded. The server checks the size again.
const input = document.querySelector('input[data-max-bytes]');
input.addEventListener('change', () => {
  const isTooLarge = input.files[0]?.size > Number(input.dataset.maxBytes);
  input.setCustomValidity(isTooLarge ? input.dataset.tooLargeMessage : '');
  input.reportValidity();
});
