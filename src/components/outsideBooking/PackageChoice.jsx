import ChoiceField from '../forms/ChoiceField';

/** Chooses the id of one of `packages`. Other props go to ChoiceField. */
export default function PackageChoice({ packages, ...fieldProps }) {
  const options = packages.map(({ id, title }) => ({ value: id, label: title }));
  return <ChoiceField options={options} {...fieldProps} />;
}
