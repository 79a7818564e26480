import type { SampleLesson } from './SampleLesson';

export const toolLessons: SampleLesson[] = [
  {
    title: 'Reading a micrometer',
    body: `1. Clean the faces and check the zero.
2. Close the micrometer on the part with the ratchet.
3. Read the whole and half millimetres on the sleeve.
4. Add the thimble reading. Each line is 0.01 mm.

## Example

The sleeve shows 12.5 mm and the thimble shows 23. The size is **12.73 mm**.`,
  },
  {
    title: 'Using a torque wrench',
    body: `1. Look up the torque and the tightening order.
2. Clean the threads. Oil them only if the manual says so.
3. Tighten in stages, pulling smoothly until one click.
4. Turn the wrench back to its lowest setting before you store it.

> Don’t use a torque wrench to loosen bolts.`,
  },
];

export const coolingLessons: SampleLesson[] = [
  {
    title: 'Pressure testing for leaks',
    body: `> Never open the cap on a hot engine. The coolant can boil out and scald you.

1. Fill the cold system and fit the tester.
2. Pump to the pressure marked on the cap, and no higher.
3. Watch the gauge for at least two minutes.

If the pressure falls and you find no leak outside, suspect the head gasket or an internal cooler.`,
  },
  {
    title: 'Testing a thermostat',
    body: `Hang the thermostat and a thermometer in water, clear of the pot, and heat it slowly. The valve should start to open near the temperature stamped on it.

| Fault | What the driver sees |
| --- | --- |
| Stuck closed | The engine overheats |
| Stuck open | The engine warms up slowly |`,
  },
];

export const brakeLessons: SampleLesson[] = [
  {
    title: 'How hydraulic brakes work',
    body: `The pedal pushes a piston in the **master cylinder**. Fluid carries the pressure to each **caliper**, which clamps the pads onto the disc.

The system has two circuits, so that one still works if the other leaks.`,
  },
  {
    title: 'Inspecting pads and discs',
    body: `- Measure the lining of the inner and the outer pad.
- Measure the disc at several points, and compare the smallest reading with its marked minimum.
- Look for cracks, deep scores and blue heat spots.

Always replace the pads on both sides of an axle.

> Never blow brake dust away with compressed air. Use brake cleaner.`,
  },
  {
    title: 'Replacing brake pads',
    body: `1. Remove the caliper and hang it up. Don’t let it pull on the hose.
2. Clean the carrier and check that the slide pins move freely.
3. Press the piston back while you watch the fluid level.
4. Fit the new pads and torque the bolts.

> Pump the pedal until it is firm before anyone moves the vehicle.`,
  },
  {
    title: 'Measuring disc run-out',
    hasAttachments: true,
    body: `**Run-out** is how far a disc wobbles from side to side as it turns. Too much wears the disc unevenly, and the driver feels the pedal pulse.

## Take the reading

1. Clean the hub face and clamp the disc on with the wheel nuts and spacers.
2. Mount a dial gauge with its tip about **10 mm** from the outer edge.
3. Turn the disc slowly through one full turn.
4. Subtract the lowest reading from the highest.

> Check the wheel bearing first. Play in the bearing shows up as run-out.

## Example

| Reading | Value |
| --- | --- |
| Highest | 0.06 mm |
| Lowest | 0.02 mm |
| Run-out | **0.04 mm** |

Compare your result with the limit in the workshop manual.`,
  },
  {
    title: 'Bleeding the brakes',
    body: `Use new fluid of the grade marked on the reservoir, and follow the maker’s wheel order.

1. Run a clear hose from the bleed screw into a jar of fluid.
2. Have a partner press the pedal and hold it.
3. Open the screw, then close it before the pedal comes up.
4. Repeat until no bubbles show. Keep the reservoir topped up.`,
  },
  {
    title: 'Air brake checks',
    body: `Chock the wheels, then check that:

- the pressure builds and the governor cuts out
- the low-pressure warning works
- the pressure holds with the pedal down and the engine off
- each push rod’s stroke is within its limit

> A spring brake chamber holds a spring strong enough to kill. Never open its spring housing.`,
  },
  {
    title: 'Wheel speed sensors',
    isDraft: true,
    body: `The anti-lock system reads each wheel’s speed from a toothed ring. Before you replace a sensor, check its air gap, its wiring and the ring’s teeth.`,
  },
];

export const electricalLessons: SampleLesson[] = [
  {
    title: 'Ohm’s law',
    body: `Voltage equals current multiplied by resistance.

## Example

A lamp with a working resistance of 8 ohms on a 24 V truck draws 24 ÷ 8 = **3 A**.

A corroded joint adds resistance, so less current flows and the lamp dims.`,
  },
  {
    title: 'Testing a battery',
    body: `Let a 12 V lead-acid battery rest, then measure across its terminals.

| Voltage | Charge |
| --- | --- |
| 12.6 V or more | Full |
| 12.4 V | About 75% |
| 12.2 V | About 50% |

> A charging battery gives off hydrogen. Keep sparks and flames away.`,
  },
  {
    title: 'Finding a voltage drop',
    body: `1. Switch the circuit on. The test only works while current flows.
2. Put the voltmeter’s probes on the two ends of one cable or joint.
3. Read the voltage lost between them.

A good joint reads close to zero. Test the earth side as well as the supply side.`,
  },
];
