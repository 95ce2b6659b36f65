{% load qr_codes static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Parcel labels</title>
    <link rel="icon" href="{% static 'core/logo.svg' %}" />
    <link rel="stylesheet" href="{% static 'console/labels.css' %}" />
  </head>
  <body onload="window.print()">
    <nav>
      <a href="{{ request.get_full_path }}">Back to inbound parcels</a>
      <button type="button" onclick="window.print()">Print {{ parcels|length }} label{{ parcels|pluralize }}</button>
    </nav>
    {% for parcel in parcels %}
      <article>
        <header>
          <span>PARCEL POST</span>
          <span>{{ parcel.size_band }} · {{ parcel.weight_kg|stringformat:"g" }} kg</span>
        </header>
        <img src="{{ parcel.tracking_code|qr_code_uri }}" alt="" />
        <h1>{{ parcel.tracking_code }}</h1>
        <p>TO</p>
        <h2>{{ parcel.recipient_name }}</h2>
        <p>{{ parcel.station.name }}, {{ parcel.station.address }}</p>
        <footer>
          <p>FROM {{ parcel.sender_name }}</p>
          {% if parcel.external_reference %}<p>REF {{ parcel.external_reference }}</p>{% endif %}
        </footer>
      </article>
    {% endfor %}
  </body>
</html>
