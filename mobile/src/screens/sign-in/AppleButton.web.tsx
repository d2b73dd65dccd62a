/** Apple sign-in is offered by iOS alone. */
export const AppleButton = () => null;
