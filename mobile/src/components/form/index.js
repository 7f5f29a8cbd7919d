export * from './ChipGroup';
export * from './DatePickerField';
export * from './Field';
export * from './MediaField';
export * from './MoneyField';
export * from './SelectField';
export * from './TextField';
