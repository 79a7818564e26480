import type { SampleLesson } from './SampleLesson';

export const workplaceLessons: SampleLesson[] = [
  {
    title: 'Protective equipment',
    body: `Wear overalls and safety boots at all times in the workshop. Then add what the job needs:

- **Safety glasses** for grinding, drilling and work under a vehicle
- **Nitrile gloves** for oil, fuel and solvents
- **Ear protection** for air tools

> Take off rings, watches and chains. They catch in moving parts and can short a battery.`,
  },
  {
    title: 'Lifting a vehicle safely',
    body: `1. Park on a hard, level floor and chock the wheels that stay down.
2. Check that the jack and stands are rated for the load.
3. Lift at the maker’s jacking points.
4. Lower the vehicle onto the stands and check that it is steady.

> Never work under a vehicle that only a jack holds up.`,
  },
  {
    title: 'Completing a job card',
    body: `A job card tells the next person what happened to the vehicle. Record three things:

- **Complaint:** what the driver reported
- **Cause:** what you found, with your measurements
- **Correction:** what you did and which parts you used

Add the odometer reading and your time, then sign the card.`,
  },
];

export const foundationLessons: SampleLesson[] = [
  {
    title: 'Force and torque',
    body: `Torque is a turning effect. It is the force multiplied by its distance from the pivot, measured at a right angle to the force.

## Example

You pull with 200 N on a bar that is 0.5 m long. The torque is 200 × 0.5 = **100 Nm**.

A bar twice as long gives the same torque with half the force.`,
  },
  {
    title: 'Pressure in liquids and air',
    body: `Pressure is force divided by area. **1 bar is 100 kPa**, or about 14.5 psi.

A liquid hardly compresses, so it passes pressure equally to every part of a closed system. A larger piston therefore gives a larger force.

Air does compress. That is why air in a hydraulic brake line makes the pedal feel spongy.`,
  },
];

export const engineLessons: SampleLesson[] = [
  {
    title: 'The four-stroke diesel cycle',
    body: `One cycle takes two turns of the crankshaft.

1. **Intake:** the piston moves down and the cylinder fills with air.
2. **Compression:** both valves are closed, and the rising piston heats the air.
3. **Power:** injected fuel ignites in the hot air and drives the piston down.
4. **Exhaust:** the rising piston pushes the burnt gas out.

A diesel engine has no spark plugs. The heat of compression lights the fuel.`,
  },
  {
    title: 'The lubrication system',
    body: `The pump draws oil from the sump and sends it through the filter to the bearings and valve gear. Oil reduces friction, carries heat away and holds dirt.

A relief valve limits the pressure. A bypass valve keeps oil flowing if the filter blocks.

> If the oil pressure light stays on, stop the engine at once.`,
  },
  {
    title: 'Common rail fuel injection',
    body: `A high-pressure pump fills one rail that feeds every injector. The control unit decides when each injector opens, and for how long.

Dirt and water destroy these parts. Cap every pipe that you open.

> Rail pressure can pass 2 000 bar, and the spray cuts through skin. Never loosen a pipe or feel for a leak while the engine runs.`,
  },
  {
    title: 'Turbochargers',
    body: `Exhaust gas spins a turbine, which drives a compressor on the same shaft. More air in the cylinder lets the engine burn more fuel.

## When power is low

- Check the air filter.
- Look for split hoses and loose clamps.
- Pressure test the intercooler.
- With the engine off, check the shaft for play.`,
  },
];
