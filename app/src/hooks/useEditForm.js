import { pick } from 'es-toolkit/object/pick';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServerForm } from './useServerForm';

const isRefusal = ({ status }) => status >= 400 && status < 500;

/**
 * `useServerForm` for a record that another phone may change too. `values` is the record as the form shows it,
 * flat, and fields that are not being edited follow it. `send(changes)` gets only the edited fields, as the schema
 * cleaned them, and resolves to `false` if it chose not to send. Adds `hasChanges` to the form.
 */
export const useEditForm = ({ values, send, ...options }) => {
  const names = Object.keys(values);
  const [edited, setEdited] = useState([]);
  // Sent without an answer yet. The server may hold them, so typing the old text back is an edit too.
  const [unconfirmed, setUnconfirmed] = useState([]);

  const sendEdits = async (clean, readTyped) => {
    const sent = { ...readTyped() };
    setUnconfirmed(edited);
    const outcome = await send(pick(clean, edited)).catch((error) => {
      if (isRefusal(error)) setUnconfirmed(unconfirmed);
      throw error;
    });
    if (outcome === false) return setUnconfirmed(unconfirmed);
    setUnconfirmed([]);
    setEdited(names.filter((name) => readTyped()[name] !== sent[name]));
  };

  const form = useServerForm({
    ...options,
    defaultValues: values,
    send: (clean) => sendEdits(clean, form.getValues),
  });
  const { subscribe } = form;

  const noteChange = useEffectEvent(({ name, values: typed }) => {
    if (!names.includes(name)) return;
    const isEdited = typed[name] !== values[name] || unconfirmed.includes(name);
    setEdited((before) => names.filter((each) => (each === name ? isEdited : before.includes(each))));
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: (change) => noteChange(change) }),
    [subscribe],
  );

  const followRecord = useEffectEvent(() => {
    for (const name of names) if (!edited.includes(name)) form.setValue(name, values[name]);
  });
  const valuesJson = JSON.stringify(values);
  useEffect(() => followRecord(), [valuesJson]);

  return { ...form, hasChanges: edited.length > 0 };
};
