export const getFieldOutlineClass = (isFocused: boolean, hasError: boolean): string => {
  if (hasError) return 'border-danger';
  return isFocused ? 'border-primary' : 'border-transparent';
};
