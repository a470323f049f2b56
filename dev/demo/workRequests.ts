import { HOUR } from '@/models/time';
import type { Story } from './story';

export function workRequestStories(now: number): Story[] {
  const hoursAgo = (hours: number): number => now - Math.round(hours * HOUR);
  const requests: Omit<Story, 'applicationId'>[] = [
    {
      at: hoursAgo(290.4),
      by: 'technician',
      assetCode: '10-P-1062B',
      values: {
        summary: 'Overhaul ignition oil pump B',
        priority: 'Routine',
        trade: 'Mechanical',
        description: 'Due at 16,000 running hours. The spares kit is in stores.',
        needsIsolation: true,
      },
      followUps: [{ at: hoursAgo(267.7), by: 'supervisor', transition: 'approve' }],
    },
    {
      at: hoursAgo(143.2),
      by: 'inspector',
      assetCode: '20-K-2403',
      values: {
        summary: 'Refit the coupling guard on cooling fan 3',
        priority: 'Soon',
        trade: 'Mechanical',
        description: 'The guard is lying on the fan deck. I have roped the deck off.',
      },
      followUps: [
        {
          at: hoursAgo(142.5),
          by: 'supervisor',
          transition: 'return',
          comment: 'The fan must be isolated for this. Please tick that, and make it urgent.',
        },
        {
          at: hoursAgo(142.1),
          by: 'inspector',
          values: { priority: 'Urgent', needsIsolation: true },
        },
        { at: hoursAgo(142), by: 'inspector', transition: 'resubmit' },
        { at: hoursAgo(141.6), by: 'supervisor', transition: 'approve', comment: 'For today.' },
      ],
    },
    {
      at: hoursAgo(73.3),
      by: 'technician',
      assetCode: '10-PI-1044B',
      values: {
        summary: 'Pressure gauge does not return to zero',
        priority: 'Routine',
        trade: 'Instruments',
        description: 'Reads 0.6 bar with the pump stopped and vented.',
      },
    },
    {
      at: hoursAgo(27.8),
      by: 'day',
      assetCode: '30-P-3110A',
      values: {
        summary: 'Seal leaking on lube oil pump A',
        priority: 'Soon',
        description: 'Weeping for some days and now dripping. A tray is in place.',
      },
      followUps: [
        {
          at: hoursAgo(24.6),
          by: 'supervisor',
          transition: 'return',
          comment: 'Which end of the pump, and how many drops a minute?',
        },
      ],
    },
    {
      at: hoursAgo(11.1),
      by: 'night',
      assetCode: '20-P-2210B',
      values: {
        summary: 'Vibration rising on cooling water pump B',
        priority: 'Soon',
        trade: 'Mechanical',
        description: 'It has doubled in five days. Please check the alignment.',
        needsIsolation: true,
      },
    },
    {
      at: hoursAgo(2.3),
      by: 'day',
      assetCode: '10-P-1042A',
      values: {
        summary: 'Hot bearing on boiler feed pump A',
        priority: 'Soon',
        trade: 'Mechanical',
        description: 'The drive end is over 80 °C and climbing. The oil level is normal.',
        needsIsolation: true,
      },
      followUps: [{ at: hoursAgo(1.4), by: 'technician', values: { priority: 'Urgent' } }],
    },
  ];
  return requests.map((request) => ({ ...request, applicationId: 'work-request' }));
}
