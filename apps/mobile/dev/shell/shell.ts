// The page around the phone frame. Its form mirrors the URL parameters and passes them to the app.
const frame = document.querySelector('iframe')!;
const offlineCheckbox = document.querySelector<HTMLInputElement>('#offline')!;
const parameters = new URLSearchParams(location.search);

for (const select of document.querySelectorAll('select')) {
  select.value = parameters.get(select.name) ?? select.value;
  select.addEventListener('change', () => {
    if (select.value === '') {
      parameters.delete(select.name);
    } else {
      parameters.set(select.name, select.value);
    }
    location.search = parameters.toString();
  });
}

offlineCheckbox.addEventListener('change', () => {
  frame.contentWindow?.dispatchEvent(new Event(offlineCheckbox.checked ? 'offline' : 'online'));
});

frame.src = `phone.html${location.search}`;
