import { useState } from 'react';
import { Chip, MenuCard, MenuRow, Sheet } from '../ui';

/** A chip that opens a list of places. It draws nothing when there are none. */
export function PlaceChoice({ label, title, icon, places, nameOf, onChoose }) {
  const [isOpen, setIsOpen] = useState(false);
  if (places.length === 0) return null;

  function choose(place) {
    setIsOpen(false);
    onChoose(place);
  }

  return (
    <>
      <Chip icon={icon} label={label} onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <MenuCard>
          {places.map((place, index) => (
            <MenuRow key={index} title={nameOf(place)} onPress={() => choose(place)} />
          ))}
        </MenuCard>
      </Sheet>
    </>
  );
}

export const OtherPlaces = (props) => (
  <PlaceChoice
    label="Not this one?"
    title="Which place do you mean?"
    icon="swap-horizontal"
    nameOf={({ address }) => address}
    {...props}
  />
);
