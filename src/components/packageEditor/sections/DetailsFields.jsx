import { DescriptionFields, SizeFields, TitleFields } from '../fields/BasicFields';
import PhotoGrid from '../photos/PhotoGrid';

export default function DetailsFields({ form: { control }, photoGridProps }) {
  return (
    <>
      <PhotoGrid {...photoGridProps} />
      <TitleFields control={control} />
      <SizeFields control={control} />
      <DescriptionFields control={control} />
    </>
  );
}
