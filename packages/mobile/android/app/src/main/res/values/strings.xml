<resources>
    <string name="app_name">Wavetrail</string>
    <string name="recording_channel_name">Recording</string>
    <string name="recording_resume_title">Background logging</string>
    <string name="recording_resume_text">Starting…</string>
    <string name="recording_stop_action">Stop</string>
</resources>
