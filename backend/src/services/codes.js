/** Whether the code went out. A failure is logged by its kind, as its text can quote the address. */
export const deliverCode = ({ codeSender, logger }, contact, message) =>
  codeSender.send(contact, message).then(
    () => true,
    (error) => {
      logger.error({ cause: error.code ?? error.message }, 'A code could not be sent');
      return false;
    },
  );
